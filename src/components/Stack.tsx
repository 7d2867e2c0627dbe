import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/layout';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: StackProps) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = SPACING.small,
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
