import type { ComponentProps, ReactNode } from 'react';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { ArtworkTile } from './Artwork';
import { Card } from './Card';
import { Column, Row } from './Stack';

interface NoticeCardProps {
  image: ComponentProps<typeof ArtworkTile>['name'];
  title: string;
  message: string;
  /** Buttons, which share a row and wrap. */
  children?: ReactNode;
}

export function NoticeCard({ image, title, message, children }: NoticeCardProps) {
  return (
    <Card>
      <Row gap={SPACING.betweenCards}>
        <ArtworkTile name={image} size={52} />
        <Column fill accessible aria-live="polite">
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" color="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      {!!children && <Row wrap>{children}</Row>}
    </Card>
  );
}
