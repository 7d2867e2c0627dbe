import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { Divider } from './Card';

interface ListCardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, for a virtualized list, whose rows have no common parent. */
export function ListCardRow({ isFirst, isLast, children }: ListCardRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: SPACING.insideCard,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  firstRow: {
    marginTop: SPACING.betweenCards,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.betweenCards,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
