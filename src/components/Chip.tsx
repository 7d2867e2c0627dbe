import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'brandContrastText' : 'primaryText';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallLabel" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends over the screen margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.insideCard,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screenMargin },
  rowContent: { gap: SPACING.small, paddingHorizontal: SPACING.screenMargin },
}));
