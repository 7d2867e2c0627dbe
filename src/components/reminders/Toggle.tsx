import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const SLIDE_STYLE = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Unlike React Native's `Switch`, it moves only when `isOn` changes, which may await a prompt. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.onThumb, !isMotionReduced && SLIDE_STYLE]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
  },
  onTrack: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBackground,
  },
  onThumb: { transform: [{ translateX: THUMB_TRAVEL }] },
}));
