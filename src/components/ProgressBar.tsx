import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { ColorName } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { clamp } from '../domain/common/numbers';
import { useColors } from '../hooks/useTheme';

const TRANSITION_MILLISECONDS = 350;

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  value: number;
  maximum: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar(props: ProgressBarProps) {
  const { label, value, maximum, color = 'kcal', trackColor = 'summaryTrack', height = 10 } = props;
  const colors = useColors();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MILLISECONDS;
  const percentage = maximum > 0 ? clamp((value / maximum) * 100, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(Math.min(value, maximum))}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[
          FILL_STYLE,
          { width: `${percentage}%`, backgroundColor: colors[color], transitionDuration },
        ]}
      />
    </View>
  );
}

const FILL_STYLE = {
  height: '100%',
  borderRadius: RADIUS.pill,
  transitionProperty: 'width',
  transitionTimingFunction: 'ease-out',
} as const;

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
