import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../constants/layout';
import { clamp } from '../../domain/common/numbers';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { createThemedStyles } from '../../hooks/useTheme';

const TICK_SPACING = 12;
const LABEL_INTERVAL = 5;
const LABEL_WIDTH = 48;
/** In ticks. Ignores the sub-pixel error of a jump, which would round off a typed decimal. */
const CHANGE_THRESHOLD = 0.5;

interface RulerRange {
  minimum: number;
  maximum: number;
}

const Ticks = memo(function TickList({ minimum, maximum }: RulerRange) {
  const styles = useStyles();
  const values = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  return values.map(value =>
    value % LABEL_INTERVAL === 0 ? (
      <View key={value} style={[styles.tick, styles.majorTick]}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {value}
        </AppText>
      </View>
    ) : (
      <View key={value} style={styles.tick} />
    ),
  );
});

interface RulerProps extends RulerRange {
  /** The ruler jumps to this value when it changes. Null leaves the ruler where it is. */
  targetValue: number | null;
  /** Called with an integer when scrolling brings another tick under the needle. */
  onChange: (value: number) => void;
}

/** Hidden from screen readers, which use the text input beside it. */
export function Ruler({ minimum, maximum, targetValue, onChange }: RulerProps) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  const needleValueRef = useRef(targetValue ?? minimum);

  // Android truncates `snapToInterval` to whole pixels, and that error grows with each tick.
  const tickOffsets = useMemo(
    () => Array.from({ length: maximum - minimum + 1 }, (_, index) => index * TICK_SPACING),
    [maximum, minimum],
  );

  const scrollToValue = useCallback(
    (value: number) => {
      needleValueRef.current = value;
      scrollViewRef.current?.scrollTo({ x: (value - minimum) * TICK_SPACING, animated: false });
    },
    [minimum],
  );

  useEffect(() => {
    if (targetValue !== null) {
      scrollToValue(targetValue);
    }
  }, [scrollToValue, targetValue]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A throttled event can arrive after unmounting, with an offset of 0.
    if (!scrollViewRef.current) {
      return;
    }
    const position = clamp(minimum + nativeEvent.contentOffset.x / TICK_SPACING, minimum, maximum);
    if (Math.abs(position - needleValueRef.current) > CHANGE_THRESHOLD) {
      needleValueRef.current = Math.round(position);
      onChange(needleValueRef.current);
    }
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.ruler}>
      {width > 0 && (
        <ScrollView
          ref={scrollViewRef}
          testID="ruler"
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToOffsets={tickOffsets}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToValue(needleValueRef.current)}
          onScrollBeginDrag={Keyboard.dismiss}
          onScroll={handleScroll}
          contentContainerStyle={[styles.ticks, { paddingHorizontal: (width - TICK_SPACING) / 2 }]}
        >
          <Ticks minimum={minimum} maximum={maximum} />
        </ScrollView>
      )}
      <View style={styles.needle} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ruler: { height: 64 },
  ticks: { alignItems: 'flex-start' },
  tick: {
    width: 2,
    height: 16,
    marginHorizontal: (TICK_SPACING - 2) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.5,
  },
  majorTick: { height: 28, opacity: 1 },
  label: {
    position: 'absolute',
    top: 40,
    left: 1 - LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
  },
  needle: {
    position: 'absolute',
    alignSelf: 'center',
    width: 4,
    height: 38,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
