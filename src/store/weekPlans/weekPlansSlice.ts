import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import { listRecentPlans } from '../../domain/weekPlan/recentPlans';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { dayChanged } from '../today/todaySlice';

type WeekPlansById = Record<string, WeekPlan>;

/** Both records are keyed by plan id. `dayChanged` and `weekPlansSaved` move plans between them. */
interface WeekPlansState {
  /** The few plans that screens can show, so that a tap costs the same after any number of weeks. */
  recent: WeekPlansById;
  /** All other plans. */
  history: WeekPlansById;
}

const initialState: WeekPlansState = { recent: {}, history: {} };

/** Returns `previous` if it holds exactly `plans`. */
function indexPlans(plans: readonly WeekPlan[], previous: WeekPlansById): WeekPlansById {
  const isUnchanged =
    plans.length === Object.keys(previous).length &&
    plans.every(plan => previous[plan.id] === plan);
  // A shallow freeze stops Immer from traversing every plan to freeze it.
  return freeze(isUnchanged ? previous : Object.fromEntries(plans.map(plan => [plan.id, plan])));
}

function partitionPlans(
  state: WeekPlansState,
  savedPlans: readonly WeekPlan[],
  today: LocalDate,
): WeekPlansState {
  const plans = Object.values({ ...state.history, ...state.recent })
    .filter(plan => !savedPlans.some(savedPlan => savedPlan.id === plan.id))
    .concat(savedPlans);
  const recent = indexPlans(listRecentPlans(plans, today), state.recent);
  const historyPlans = plans.filter(plan => recent[plan.id] !== plan);
  const history = indexPlans(historyPlans, state.history);
  return recent === state.recent && history === state.history ? state : { recent, history };
}

export const weekPlansSlice = createSlice({
  name: 'weekPlans',
  initialState,
  reducers: {
    weekPlansSaved: (state, action: PayloadAction<{ plans: WeekPlan[]; today: LocalDate }>) =>
      partitionPlans(original(state)!, action.payload.plans, action.payload.today),
    /** For a change to a recent plan that leaves its `weekStart` and `isReplaced` as they are. */
    weekPlanUpdated(state, action: PayloadAction<WeekPlan>) {
      state.recent[action.payload.id] = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(dayChanged, (state, action) =>
      partitionPlans(original(state)!, [], action.payload),
    );
  },
});

export const { weekPlansSaved, weekPlanUpdated } = weekPlansSlice.actions;
