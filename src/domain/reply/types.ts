import type { LocalDate } from '../common/dates';
import type { Macros } from '../common/macros';
import type { Ingredient, MealType } from '../meals/types';

/** Macros and grams describe one serving; `servings` is how many are eaten in this slot. */
export interface ImportedMeal extends Macros {
  name: string;
  type: MealType;
  servings: number;
  ingredients: Ingredient[];
  steps: string[];
}

export interface ImportedWeek {
  weekStart: LocalDate;
  days: { meals: ImportedMeal[] }[];
  shopping: { name: string; qty: number; unit: string; aisle: string; price: number }[];
  prep: { text: string; minutes: number }[];
}

/** Something that was assumed or changed while reading the reply. */
export interface ReplyNotice {
  message: string;
}

type ReplyErrorCode =
  'truncated' | 'placeholder' | 'syntax' | 'no_json' | 'prompt_pasted' | 'too_large' | 'schema';

export interface ReplyError {
  code: ReplyErrorCode;
  /** A plain sentence, such as `The reply has only 6 days`. */
  summary: string;
  /** The violated rule, such as `days must have 7 entries`. */
  message: string;
  path?: string;
  /** The 1-based line in the pasted text. */
  line?: number;
  excerpt?: string;
}

export interface AcceptedReply {
  ok: true;
  week: ImportedWeek;
  /** True if the days were put in order by their weekday names. */
  hasNamedWeekdays: boolean;
  notices: ReplyNotice[];
}

export type ReplyResult = AcceptedReply | { ok: false; errors: ReplyError[] };

export interface ReplyOptions {
  /** ISO 4217 code. It sets the price limit and the accepted currency signs. */
  currency: string;
  /** Used if the reply has no unambiguous start date. */
  weekStart: LocalDate;
}
