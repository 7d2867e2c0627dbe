import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RepeatWeekButton } from '../../components/weekPlan/RepeatWeekButton';
import { SPACING } from '../../constants/layout';
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../../domain/common/dates';
import { clamp } from '../../domain/common/numbers';
import { DAY_INDEXES, getWeekPlanStatus } from '../../domain/weekPlan/schedule';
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

function clampDayIndex(dayIndex: number): number {
  return clamp(dayIndex, 0, DAYS_PER_WEEK - 1);
}

function DayColumns({ plan, today, onShowPlan }: WeekSectionProps & { today: LocalDate }) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [width, handleLayout] = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState(
    clampDayIndex(countDaysBetween(plan.weekStart, today)),
  );
  const columnWidth = Math.round(width * (1 - PEEK_SHARE));
  const interval = columnWidth + COLUMN_GAP;

  function scrollToDay(dayIndex: number, animated: boolean) {
    scrollRef.current?.scrollTo({ x: dayIndex * interval, animated });
  }

  return (
    <>
      <DayStrip
        weekStart={plan.weekStart}
        today={today}
        selectedIndex={selectedIndex}
        onSelect={dayIndex => scrollToDay(dayIndex, !isMotionReduced)}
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
            onScroll={({ nativeEvent }) =>
              setSelectedIndex(clampDayIndex(Math.round(nativeEvent.contentOffset.x / interval)))
            }
            onContentSizeChange={() => scrollToDay(selectedIndex, false)}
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
  columns: { alignItems: 'flex-start', gap: COLUMN_GAP, paddingHorizontal: SPACING.screenMargin },
});
