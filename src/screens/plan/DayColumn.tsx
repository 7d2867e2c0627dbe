import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ArtworkScene } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { DayMealList } from '../../components/weekPlan/DayMealList';
import { LOCKED_REASON } from '../../components/weekPlan/mealText';
import { SPACING } from '../../constants/layout';
import { addDays, type LocalDate } from '../../domain/common/dates';
import { formatDate, formatWeekRange } from '../../domain/common/formatDate';
import { formatKcal, formatNumber, formatSignedNumber } from '../../domain/common/formatNumber';
import { checkDays } from '../../domain/import/checkWeek';
import { listDayMeals, resolveMeal } from '../../domain/weekPlan/plannedMeals';
import { getDayAccess } from '../../domain/weekPlan/schedule';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectSchedule, selectWeekOptions } from '../../store/weekPlans/selectors';

const ACCESS_NOTES = {
  locked: { icon: 'lock-closed-outline', text: `Locked. ${LOCKED_REASON}` },
  open: { icon: 'checkmark-circle-outline', text: 'Tick each meal once you’ve had it.' },
  upcoming: { icon: 'time-outline', text: 'You can tick these meals on the day.' },
} as const;

interface DayProps {
  date: LocalDate;
}

function DayHeading({ date }: DayProps) {
  return (
    <AppText role="heading" variant="subheading">
      {formatDate(date, 'weekday')}
    </AppText>
  );
}

function PlannedDay({ plan, dayIndex, date }: DayProps & { plan: WeekPlan; dayIndex: number }) {
  const access = getDayAccess(date, useAppSelector(selectToday));
  const { targets } = plan;
  const portions = listDayMeals(plan, dayIndex).map(meal => resolveMeal(plan, meal));
  const { totals, isKcalOff } = checkDays([portions], targets)[0]!;
  return (
    <>
      <Column gap={2}>
        <Row wrap justify="space-between">
          <DayHeading date={date} />
          <Badge
            label={formatKcal(totals.kcal)}
            tone={isKcalOff ? 'warning' : 'brand'}
            icon={isKcalOff ? 'warning' : undefined}
          />
        </Row>
        <Row wrap justify="space-between" gap={2}>
          <AppText variant="caption" color="secondaryText" style={styles.target}>
            Target {formatKcal(targets.kcal)} ({formatSignedNumber(totals.kcal - targets.kcal)})
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatNumber(totals.proteinG)} / {formatNumber(targets.proteinG)} g protein
          </AppText>
        </Row>
      </Column>
      <DayMealList plan={plan} dayIndex={dayIndex} access={access} />
      <Column style={styles.footer}>
        <Divider />
        <Row style={styles.note}>
          <Icon name={ACCESS_NOTES[access].icon} size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={styles.noteText}>
            {ACCESS_NOTES[access].text}
          </AppText>
        </Row>
      </Column>
    </>
  );
}

function SupersededDay({ date, onShowPlan }: DayProps & Pick<DayColumnProps, 'onShowPlan'>) {
  const newerPlan = useAppSelector(state => {
    const plan = selectSchedule(state).find(day => day.date === date)?.plan;
    return selectWeekOptions(state).find(option => option.plan === plan)?.plan;
  });
  return (
    <Column gap={SPACING.small} style={styles.supersededDay}>
      <DayHeading date={date} />
      <ArtworkScene names={['spiral-calendar', 'sparkles', 'spaghetti']} height={104} />
      <AppText variant="small" color="secondaryText" align="center">
        A newer plan covers this day.
      </AppText>
      {newerPlan && (
        <Button
          compact
          variant="secondary"
          label={`Show ${formatWeekRange(newerPlan.weekStart)}`}
          onPress={() => onShowPlan(newerPlan.id)}
        />
      )}
    </Column>
  );
}

interface DayColumnProps {
  plan: WeekPlan;
  dayIndex: number;
  width: number;
  onShowPlan: (weekPlanId: string) => void;
}

function DayColumnView({ plan, dayIndex, width, onShowPlan }: DayColumnProps) {
  const date = addDays(plan.weekStart, dayIndex);
  return (
    <Card
      role="group"
      aria-label={formatDate(date, 'weekdayDayMonth')}
      style={[styles.column, { width }]}
    >
      {plan.supersededDayIndexes.includes(dayIndex) ? (
        <SupersededDay date={date} onShowPlan={onShowPlan} />
      ) : (
        <PlannedDay plan={plan} dayIndex={dayIndex} date={date} />
      )}
    </Card>
  );
}

/** Returns the values that a column depends on, so that a tick re-renders only its own day. */
function listRenderInputs({ plan, dayIndex, width, onShowPlan }: DayColumnProps): unknown[] {
  const meals = listDayMeals(plan, dayIndex);
  return [plan.id, plan.recipes, plan.supersededDayIndexes, width, onShowPlan, ...meals];
}

export const DayColumn = memo(DayColumnView, (previous, next) =>
  shallowEqual(listRenderInputs(previous), listRenderInputs(next)),
);

const styles = StyleSheet.create({
  column: { gap: 0, paddingBottom: SPACING.tiny },
  target: { marginRight: SPACING.betweenCards },
  footer: { marginTop: 'auto' },
  note: { paddingVertical: 10 },
  noteText: { flex: 1 },
  supersededDay: { paddingBottom: 10 },
});
