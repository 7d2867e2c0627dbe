import { MAXIMUM_REPLY_LENGTH } from '../domain/reply/limits';
import type { WeekPlan } from '../domain/weekPlan/types';
import type { StoredState } from '../store/rootReducer';
import { FORMAT_VERSION, type Table, type TableValue } from './format';

/** Maps a partition to its new value, or to `undefined` if it was deleted. */
export type Changes = Map<string, unknown>;

type TableSelectors<Result extends Record<Table, unknown>> = {
  [Name in Table]?: (state: StoredState) => Result[Name];
};

const SINGLE_TABLES: TableSelectors<{ [Name in Table]: TableValue<Name> | null }> = {
  formatVersion: () => FORMAT_VERSION,
  dismissedKeyCount: state => state.storage.dismissedKeyCount,
  profile: state => state.profile,
  route: state => state.route,
  training: state => state.training,
  reminders: state => state.reminders,
  favouriteMealIds: state => state.meals.favouriteIds,
};

const COLLECTION_TABLES: TableSelectors<{ [Name in Table]: Record<string, TableValue<Name>> }> = {
  meals: state => state.meals.byId,
  weighIns: state => state.weighIns,
  trainingHistory: state => state.trainingHistory,
};

function findChangedIds(
  previous: Record<string, unknown> = {},
  next: Record<string, unknown>,
): string[] {
  if (previous === next) {
    return [];
  }
  return [
    ...Object.keys(next).filter(id => previous[id] !== next[id]),
    ...Object.keys(previous).filter(id => next[id] === undefined),
  ];
}

function findPlan(state: StoredState | null, id: string): WeekPlan | undefined {
  return state?.weekPlans.recent[id] ?? state?.weekPlans.history[id];
}

function addPlanChanges(changes: Changes, previous: StoredState | null, next: StoredState) {
  const ids = [
    ...findChangedIds(previous?.weekPlans.recent, next.weekPlans.recent),
    ...findChangedIds(previous?.weekPlans.history, next.weekPlans.history),
  ];
  for (const id of ids) {
    const previousPlan = findPlan(previous, id);
    const plan = findPlan(next, id);
    if (plan !== previousPlan) {
      // `JSON.stringify` omits undefined fields.
      changes.set(`plans/${id}`, plan && { ...plan, recipes: undefined, rawJson: undefined });
    }
    if (plan?.recipes !== previousPlan?.recipes) {
      changes.set(`planRecipes/${id}`, plan?.recipes);
    }
    if (plan?.rawJson !== previousPlan?.rawJson) {
      changes.set(`planReplies/${id}`, plan?.rawJson);
    }
  }
}

/** Compares by reference. A null `previous` gives every partition of `next`. */
export function findChanges(previous: StoredState | null, next: StoredState): Changes {
  const changes: Changes = new Map();
  for (const [table, selectValue] of Object.entries(SINGLE_TABLES)) {
    if (!previous || selectValue(previous) !== selectValue(next)) {
      changes.set(table, selectValue(next));
    }
  }
  if (previous?.wizard !== next.wizard) {
    changes.set('wizard', { ...next.wizard, replyText: undefined });
  }
  if (previous?.wizard.replyText !== next.wizard.replyText) {
    // An oversized paste is still oversized when cut here, but fits Android's row limit.
    changes.set('wizardReply', next.wizard.replyText.slice(0, MAXIMUM_REPLY_LENGTH + 1));
  }
  for (const [table, selectRecords] of Object.entries(COLLECTION_TABLES)) {
    const records = selectRecords(next);
    for (const id of findChangedIds(previous ? selectRecords(previous) : undefined, records)) {
      changes.set(`${table}/${id}`, records[id]);
    }
  }
  addPlanChanges(changes, previous, next);
  return changes;
}
