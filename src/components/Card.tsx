import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The dark card at the top of a screen. Its text uses the `summary…` colours. */
export function SummaryCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.summaryCard, style]} {...viewProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card that draws a divider between its children. The rows bring their own vertical padding. */
export function ListCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.listCard, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.betweenCards,
    padding: SPACING.insideCard,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  summaryCard: {
    gap: SPACING.betweenCards,
    padding: SPACING.screenMargin,
    borderRadius: RADIUS.summary,
    backgroundColor: colors.summaryBackground,
  },
  listCard: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.cardBorder },
}));
