import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  getYear,
  type LocalDate,
} from '../src/domain/common/dates';
import { roundToDecimals } from '../src/domain/common/numbers';
import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import { isCutDue, PHASE_DIRECTION } from '../src/domain/route/phases';
import { createWeekPlan } from '../src/domain/weekPlan/createWeekPlan';
import { listDayMeals, toPlannedRecipe } from '../src/domain/weekPlan/plannedMeals';
import type { AppStore } from '../src/store/createAppStore';
import { favouriteToggled, mealsAdded } from '../src/store/meals/mealsSlice';
import { selectProfile } from '../src/store/profile/profileSlice';
import { reminderChanged } from '../src/store/reminders/remindersSlice';
import type { RootState } from '../src/store/rootReducer';
import { targetChangesSeen } from '../src/store/route/routeSlice';
import { selectCurrentPhase, selectCurrentTargets } from '../src/store/route/selectors';
import { startCut } from '../src/store/route/thunks';
import { togglePrepStep, toggleShoppingItem } from '../src/store/weekPlans/checklistThunks';
import { toggleMealEaten } from '../src/store/weekPlans/mealThunks';
import { selectTodayPlanDay } from '../src/store/weekPlans/selectors';
import { saveWeekPlan } from '../src/store/weekPlans/thunks';
import { saveWeighIn } from '../src/store/weighIns/thunks';
import { buildHistoryWeek } from './buildHistoryWeek';
import { buildMeal } from './buildMeal';
import { createOnboardedStore } from './createOnboardedStore';
import { logPlannedSession } from './logPlannedSession';
import { createRandom, pickItem, type Random } from './random';

const START_WEIGHT_KG = 65;
/** The index of `today` in the last plan. */
const TODAY_DAY_INDEX = 4;

function importHistoryWeek(store: AppStore, random: Random) {
  const weekStart = store.getState().today;
  const targets = selectCurrentTargets(store.getState());
  const { currency, storeName } = selectProfile(store.getState());
  const week = buildHistoryWeek(weekStart, targets.kcal, random);
  const plan = createWeekPlan({
    id: `plan-${weekStart}`,
    weekStart,
    importedAt: `${weekStart}T08:00:00.000Z`,
    targets,
    currency,
    storeName,
    rawJson: week.replyText,
    days: week.days.map(portions =>
      portions.map(({ meal, servings }) => ({ recipe: toPlannedRecipe(meal), servings })),
    ),
    shopping: week.shopping,
    prep: week.prep,
  });
  store.dispatch(mealsAdded(week.importedMeals));
  store.dispatch(saveWeekPlan(plan));
  plan.shopping
    .filter(() => random() < 0.8)
    .forEach(item => store.dispatch(toggleShoppingItem(plan.id, item.id)));
  plan.prep.forEach(step => store.dispatch(togglePrepStep(plan.id, step.id)));
}

function tickTodaysMeals(store: AppStore, isSlotEaten: (slot: number) => boolean) {
  const { plan, dayIndex } = selectTodayPlanDay(store.getState())!;
  listDayMeals(plan, dayIndex)
    .filter(meal => isSlotEaten(meal.slot))
    .forEach(meal =>
      store.dispatch(toggleMealEaten({ weekPlanId: plan.id, plannedMealId: meal.id })),
    );
}

/** Reps are missed more often as the load rises, so that loads converge on realistic values. */
function logTrainingDay(store: AppStore, random: Random) {
  const { trainingWeekdays } = selectProfile(store.getState());
  if (trainingWeekdays.includes(getWeekday(store.getState().today))) {
    logPlannedSession(store, ({ reps, targetKg, incrementKg }, setIndex) => {
      const isRepMissed = setIndex === 1 && random() < targetKg / incrementKg / 70;
      return { reps: isRepMissed ? reps - 1 : reps };
    });
  }
}

/**
 * Returns the state after `weekCount` weeks of daily use, ending on the morning of `today`, which
 * is the fifth day of the last plan. Equal arguments give equal states, apart from generated ids.
 */
export function buildHistory(weekCount: number, today: LocalDate = '2027-01-11'): RootState {
  const random = createRandom(20_270_111);
  const lastDayIndex = (weekCount - 1) * DAYS_PER_WEEK + TODAY_DAY_INDEX;
  const startDate = addDays(today, -lastDayIndex);

  const birthYear = getYear(startDate) - 25;
  const createdAt = `${startDate}T09:00:00.000Z`;
  const { store, advanceToDate } = createOnboardedStore(
    startDate,
    { birthYear, createdAt },
    START_WEIGHT_KG,
  );
  store.dispatch(mealsAdded([buildMeal({ createdAt })]));
  store.dispatch(favouriteToggled(pickItem(CATALOGUE_MEALS, random).id));
  store.dispatch(reminderChanged({ kind: 'weighIn', enabled: true }));

  let weightKg = START_WEIGHT_KG;
  for (let dayIndex = 0; dayIndex <= lastDayIndex; dayIndex += 1) {
    const date = addDays(startDate, dayIndex);
    advanceToDate(date);
    if (isCutDue(store.getState().route.phases)) {
      store.dispatch(startCut(4));
    }
    if (dayIndex > 0) {
      const { type, weeklyRatePct } = selectCurrentPhase(store.getState());
      weightKg *= 1 + (PHASE_DIRECTION[type] * weeklyRatePct) / 100 / DAYS_PER_WEEK;
      const scaleKg = roundToDecimals(weightKg + (random() - 0.5) * 0.8, 1);
      store.dispatch(saveWeighIn({ date, weightKg: scaleKg }));
    }
    store.dispatch(targetChangesSeen());
    if (dayIndex % DAYS_PER_WEEK === 0) {
      importHistoryWeek(store, random);
    }
    if (date === today) {
      tickTodaysMeals(store, slot => slot === 0);
    } else {
      tickTodaysMeals(store, () => random() < 0.9);
      logTrainingDay(store, random);
    }
  }
  return store.getState();
}
