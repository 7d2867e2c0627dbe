import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 28;

/** The tick circle alone, for a row or card that is itself the checkbox. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon name="checkmark" size={18} color="brandContrastText" />}
    </View>
  );
}

interface CheckboxProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A tick circle in a full-size touch target, which overhangs so that the circle aligns with text. */
export function Checkbox({ label, isChecked, onPress }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <CheckCircle isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    backgroundColor: colors.cardBackground,
  },
  checkedCircle: { borderColor: colors.brand, backgroundColor: colors.brand },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: (CIRCLE_SIZE - TOUCH_TARGET_SIZE) / 2,
  },
}));
