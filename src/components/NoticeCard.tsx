import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
      {!!children && <Row style={styles.actions}>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The primary action is last, so it is on the right in one row and on top in two.
  actions: { flexWrap: 'wrap-reverse' },
});
