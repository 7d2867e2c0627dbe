import { StyleSheet } from 'react-native';
import type { ImageName } from '../constants/images';
import { SPACING } from '../constants/layout';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Card } from './Card';
import { Column } from './Stack';

interface StatTileProps {
  value: string;
  caption: string;
  image?: ImageName;
}

/** A figure with its caption. Tiles share the width of a `<Row wrap align="stretch">`. */
export function StatTile({ value, caption, image }: StatTileProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      accessible
      style={[styles.tile, image && styles.tileWithImage, isTextLarge && styles.fullWidth]}
    >
      {image && <Artwork name={image} size={32} />}
      <Column fill>
        <AppText variant={image ? 'button' : 'heading'}>{value}</AppText>
        <AppText variant="small" color="secondaryText">
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.betweenCards,
  },
  tileWithImage: { flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
});
