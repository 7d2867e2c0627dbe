import { z } from 'zod';
import { timestampSchema } from '../domain/common/dates';
import { weekPlanSchema } from '../domain/weekPlan/types';
import { wizardDraftSchema } from '../domain/wizard/types';
import type { UserData } from '../store/rootReducer';
import { FORMAT_VERSION, hasEveryRecipe, TABLE_SCHEMAS } from './format';

/** Several times the size of ten years of use, and under Hermes's maximum string length. */
export const MAXIMUM_BACKUP_BYTES = 200_000_000;

const BACKUP_FORMAT = 'helpings-backup';
const BACKUP_SIGNATURE = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(record => record.id)).size === records.length;
}

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: TABLE_SCHEMAS.formatVersion,
});

const backupSchema = headerSchema.extend({
  exportedAt: timestampSchema,
  data: z.object({
    profile: TABLE_SCHEMAS.profile,
    route: TABLE_SCHEMAS.route,
    weighIns: z.record(z.string(), TABLE_SCHEMAS.weighIns),
    meals: z.array(TABLE_SCHEMAS.meals).refine(hasUniqueIds),
    favouriteMealIds: TABLE_SCHEMAS.favouriteMealIds,
    weekPlans: z
      .array(weekPlanSchema.refine(plan => hasEveryRecipe(plan.meals, plan.recipes)))
      .refine(hasUniqueIds),
    training: TABLE_SCHEMAS.training,
    trainingHistory: z.record(z.string(), TABLE_SCHEMAS.trainingHistory),
    reminders: TABLE_SCHEMAS.reminders,
    wizard: wizardDraftSchema,
  }),
  /** Stored keys that the exporting app could not load, with their values verbatim. */
  unreadEntries: z.record(z.string(), z.string()),
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupError =
  | { code: 'empty' | 'foreign' | 'truncated' | 'newerVersion' }
  /** `path` locates the first invalid value, as in `data.profile.heightCm`. */
  | { code: 'invalid'; path: string };

type BackupResult = { ok: true; backup: Backup } | { ok: false; error: BackupError };

/** Also true for a backup that is truncated, invalid or from a newer version. */
export function isBackupText(text: string): boolean {
  return BACKUP_SIGNATURE.test(text);
}

export function serializeBackup(
  state: UserData,
  unreadEntries: Backup['unreadEntries'],
  exportedAt: Date,
): string {
  if (!state.profile) {
    throw new Error('serializeBackup requires state.profile, which is null before onboarding');
  }
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    data: {
      profile: state.profile,
      route: state.route,
      weighIns: state.weighIns,
      meals: Object.values(state.meals.byId),
      favouriteMealIds: state.meals.favouriteIds,
      weekPlans: Object.values({ ...state.weekPlans.history, ...state.weekPlans.recent }),
      training: state.training,
      trainingHistory: state.trainingHistory,
      reminders: state.reminders,
      wizard: state.wizard,
    },
    unreadEntries,
  };
  return JSON.stringify(backup);
}

export function parseBackup(text: string): BackupResult {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    return { ok: false, error: { code: 'empty' } };
  }
  if (!isBackupText(json)) {
    return { ok: false, error: { code: 'foreign' } };
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { ok: false, error: { code: 'truncated' } };
  }
  if ((headerSchema.safeParse(value).data?.formatVersion ?? 0) > FORMAT_VERSION) {
    return { ok: false, error: { code: 'newerVersion' } };
  }
  const result = z.compile(backupSchema).safeParse(value);
  return result.success
    ? { ok: true, backup: result.data }
    : { ok: false, error: { code: 'invalid', path: result.error.issues[0]!.path.join('.') } };
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Record<string, Item> {
  // As at launch, a shallow freeze stops Immer from traversing the history.
  return Object.fromEntries(items.map(item => [item.id, Object.freeze(item)]));
}

export function convertBackupToState({ data }: Backup): UserData {
  const { meals, favouriteMealIds, weekPlans, ...slices } = data;
  return {
    ...slices,
    meals: { byId: indexById(meals), favouriteIds: favouriteMealIds },
    weekPlans: { recent: {}, history: indexById(weekPlans) },
  };
}
