import type { ReactNode } from 'react';
import type { ColorName } from '../constants/colors';
import type { ImageName } from '../constants/images';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { ArtworkScene } from './Artwork';
import { Card } from './Card';
import { Column } from './Stack';

interface EmptyStateProps {
  /** The main image, then up to two small ones. */
  images: readonly ImageName[];
  tint?: ColorName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ images, tint, title, message, children }: EmptyStateProps) {
  return (
    <Card>
      <ArtworkScene names={images} tint={tint} height={140} />
      <Column gap={SPACING.tiny}>
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {!!children && <Column gap={SPACING.small}>{children}</Column>}
    </Card>
  );
}
