import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RepeatWeekButton } from '../../components/weekPlan/RepeatWeekButton';
import { SPACING } from '../../constants/layout';
import { DAYS_PER_WEEK, type LocalDate } from '../../domain/common/dates';
import { clamp } from '../../domain/common/numbers';
import { DAY_INDEXES, getNearestDayIndex, getWeekPlanStatus } from '../../domain/weekPlan/schedule';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { selectToday } from '../../store/today/todaySlice';
import { DayColumn } from './DayColumn';
import { DayStrip } from './DayStrip';

/** The share of the width given to the next column, to show that the columns scroll. */
const PEEK_SHARE = 0.05;
const COLUMN_GAP = SPACING.small;

interface WeekSectionProps {
  plan: WeekPlan;
  onShowPlan: (weekPlanId: string) => void;
}

function DayColumns({ plan, today, onShowPlan }: WeekSectionProps & { today: LocalDate }) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [width, handleLayout] = useLayoutWidth();
  const initialIndex = getNearestDayIndex(plan, today);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const columnWidth = Math.round(width * (1 - PEEK_SHARE));
  const interval = columnWidth + COLUMN_GAP;

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: initialIndex * interval, animated: false });
  }, [initialIndex, interval]);

  const scrollToDay = useCallback(
    (dayIndex: number) =>
      scrollRef.current?.scrollTo({ x: dayIndex * interval, animated: !isMotionReduced }),
    [interval, isMotionReduced],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const dayIndex = Math.round(nativeEvent.contentOffset.x / interval);
    setSelectedIndex(clamp(dayIndex, 0, DAYS_PER_WEEK - 1));
  }

  return (
    <>
      <DayStrip
        weekStart={plan.weekStart}
        today={today}
        selectedIndex={selectedIndex}
        onSelect={scrollToDay}
      />
      <View onLayout={handleLayout}>
        {width > 0 && (
          <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={interval}
            decelerationRate="fast"
            disableIntervalMomentum
            scrollEventThrottle={16}
            onScroll={handleScroll}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.columns}
          >
            {DAY_INDEXES.map(dayIndex => (
              <DayColumn
                key={dayIndex}
                plan={plan}
                dayIndex={dayIndex}
                width={columnWidth}
                onShowPlan={onShowPlan}
              />
            ))}
          </ScrollView>
        )}
      </View>
    </>
  );
}

export function WeekSection({ plan, onShowPlan }: WeekSectionProps) {
  const today = useAppSelector(selectToday);
  return (
    <>
      {/* The key returns the columns to today for another plan or a new day. */}
      <DayColumns key={`${plan.id} ${today}`} plan={plan} today={today} onShowPlan={onShowPlan} />
      {getWeekPlanStatus(plan, today) !== 'draft' && (
        <RepeatWeekButton source={plan} onRepeated={onShowPlan} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.screenMargin },
  columns: { gap: COLUMN_GAP, paddingHorizontal: SPACING.screenMargin },
});
