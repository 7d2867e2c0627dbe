import { z } from 'zod';
import type { WeekPlan } from '../domain/weekPlan/types';
import { createEmptyState, type StoredState } from '../store/rootReducer';
import { hasEveryRecipe, TABLE_SCHEMAS, type Table, type TableValue } from './format';

const compiledSchemas = new Map<Table, z.ZodType>();

/** A compiled schema validates without copying, several times faster than `parse`. */
function isTableValue<Name extends Table>(table: Name, value: unknown): value is TableValue<Name> {
  const schema = compiledSchemas.get(table) ?? z.compile(TABLE_SCHEMAS[table]);
  compiledSchemas.set(table, schema);
  return z.validate(schema, value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined if `text` is absent, is not JSON or does not match the table's schema. */
export function parseTableValue<Name extends Table>(table: Name, text: string | undefined) {
  const value = text === undefined ? undefined : parseJson(text);
  return isTableValue(table, value) ? value : undefined;
}

/**
 * Builds the state from the JSON text of each partition, leaving out the invalid ones. Returns null
 * if the profile or the route is invalid, because no screen works without them.
 */
export function assembleState(
  texts: ReadonlyMap<string, string>,
): { state: StoredState; loadedPartitions: Set<string> } | null {
  const loadedPartitions = new Set<string>();
  const partitions = [...texts.keys()].sort();

  function loadValue<Name extends Table>(table: Name, id?: string): TableValue<Name> | undefined {
    const partition = id === undefined ? table : `${table}/${id}`;
    const value = parseTableValue(table, texts.get(partition));
    if (value !== undefined) {
      loadedPartitions.add(partition);
    }
    return value;
  }

  function loadCollection<Value>(table: Table, loadRecord: (id: string) => Value | undefined) {
    const prefix = `${table}/`;
    const entries: [string, Value][] = [];
    for (const partition of partitions.filter(name => name.startsWith(prefix))) {
      const id = partition.slice(prefix.length);
      const record = loadRecord(id);
      if (record !== undefined) {
        // Immer's deep freeze stops at a frozen object, so no reducer traverses the history.
        entries.push([id, Object.freeze(record)]);
      }
    }
    return Object.fromEntries(entries);
  }

  function loadPlan(id: string): WeekPlan | undefined {
    const progress = parseTableValue('plans', texts.get(`plans/${id}`));
    const recipes = parseTableValue('planRecipes', texts.get(`planRecipes/${id}`));
    if (progress?.id !== id || !recipes || !hasEveryRecipe(progress.meals, recipes)) {
      return undefined;
    }
    loadedPartitions.add(`plans/${id}`).add(`planRecipes/${id}`);
    return { ...progress, recipes, rawJson: loadValue('planReplies', id) ?? '' };
  }

  const profile = loadValue('profile');
  const route = loadValue('route');
  if (!loadValue('formatVersion') || !profile || !route) {
    return null;
  }
  const empty = createEmptyState();
  const state: StoredState = {
    profile,
    route,
    training: loadValue('training') ?? empty.training,
    reminders: loadValue('reminders') ?? empty.reminders,
    wizard: { ...(loadValue('wizard') ?? empty.wizard), replyText: loadValue('wizardReply') ?? '' },
    meals: {
      byId: loadCollection('meals', id => loadValue('meals', id)),
      favouriteIds: loadValue('favouriteMealIds') ?? empty.meals.favouriteIds,
    },
    weighIns: loadCollection('weighIns', year => loadValue('weighIns', year)),
    trainingHistory: loadCollection('trainingHistory', id => loadValue('trainingHistory', id)),
    weekPlans: { recent: {}, history: loadCollection('plans', loadPlan) },
    storage: { ...empty.storage, dismissedKeyCount: loadValue('dismissedKeyCount') ?? 0 },
  };
  return { state, loadedPartitions };
}
