import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { formatNumber } from '../domain/common/formatNumber';
import type { Macros } from '../domain/common/macros';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';

export const MACRO_FIELDS = [
  { key: 'proteinG', label: 'Protein', color: 'protein' },
  { key: 'carbsG', label: 'Carbs', color: 'carbs' },
  { key: 'fatG', label: 'Fat', color: 'fat' },
] as const;

interface MacroTilesProps {
  targets: Macros;
  /** When absent, the tiles show only the targets. */
  eaten?: Macros;
}

/** The protein, carbs and fat tiles of a `SummaryCard`. */
export function MacroTiles({ targets, eaten }: MacroTilesProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Row wrap={isTextLarge} align="stretch" gap={6}>
      {MACRO_FIELDS.map(({ key, label, color }) => (
        <View key={key} style={[styles.tile, isTextLarge && styles.fullWidthTile]}>
          <View accessible style={isTextLarge && styles.singleLine}>
            <AppText variant="caption" color="summarySecondaryText">
              {label}
            </AppText>
            <AppText variant="caption" color="summarySecondaryText" style={styles.amount}>
              <AppText variant="label" color="summaryText">
                {formatNumber((eaten ?? targets)[key])}
              </AppText>
              {eaten ? `\u2009/\u202F${formatNumber(targets[key])}\u202Fg` : ' g'}
            </AppText>
          </View>
          <ProgressBar
            label={label}
            value={(eaten ?? targets)[key]}
            maximum={targets[key]}
            color={color}
            height={5}
          />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    padding: SPACING.small,
    paddingBottom: 10,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.summaryTile,
  },
  fullWidthTile: { flexBasis: '100%' },
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  amount: { lineHeight: 21 },
}));
