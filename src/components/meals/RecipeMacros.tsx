import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatKcal, formatNumber, formatServings } from '../../domain/common/formatNumber';
import { scaleMacros, type Macros } from '../../domain/common/macros';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MACRO_FIELDS } from '../MacroTiles';
import { Column, Row } from '../Stack';

const FIGURES = [{ key: 'kcal', label: 'kcal', color: 'kcal' }, ...MACRO_FIELDS] as const;

interface RecipeMacrosProps {
  /** For one serving. */
  macros: Macros;
  servings: number;
}

export function RecipeMacros({ macros, servings }: RecipeMacrosProps) {
  const styles = useStyles();
  const colors = useColors();
  const columnCount = useIsTextLarge() ? 2 : 4;
  const totals = scaleMacros(macros, servings);
  return (
    <Card style={styles.card}>
      <Row wrap gap={0} align="stretch">
        {FIGURES.map(({ key, label, color }, index) => (
          <Column
            accessible
            key={key}
            style={[
              styles.figure,
              { width: `${100 / columnCount}%` },
              index % columnCount > 0 && styles.dividedFigure,
            ]}
          >
            <AppText variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(totals[key])}
              {key !== 'kcal' && '\u00A0g'}
            </AppText>
            <Row gap={SPACING.tiny}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
            </Row>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText" align="center">
        {servings === 1
          ? 'In one serving'
          : `In ${formatServings(servings)} · one has ${formatKcal(macros.kcal)}`}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 6, paddingHorizontal: 0, paddingTop: SPACING.betweenCards, paddingBottom: 10 },
  figure: { alignItems: 'center' },
  dividedFigure: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
}));
