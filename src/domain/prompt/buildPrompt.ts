import type { LocalDate } from '../common/dates';
import { formatDate } from '../common/formatDate';
import type { Macros } from '../common/macros';
import { getPriceLimit } from '../common/money';
import { roundToDecimals } from '../common/numbers';
import type { Recipe } from '../meals/types';
import type { Profile } from '../profile/types';
import { MAXIMUM_MEALS_PER_DAY, MINIMUM_MEALS_PER_DAY } from '../reply/limits';
import { REPLY_SCHEMA_TEXT } from '../reply/schemaText';
import type { PhaseType } from '../route/types';
import { MAXIMUM_SELECTION_SIZE } from '../wizard/mealSelection';

/** Every prompt is shorter than this many characters. */
export const PROMPT_LENGTH_LIMIT = 12_000;

interface PromptInput {
  profile: Profile;
  age: number;
  weightKg: number;
  phaseType: PhaseType;
  targets: Macros;
  weekStart: LocalDate;
  /** In selection order. */
  meals: readonly Recipe[];
}

interface Prompt {
  text: string;
  /** The meals at the end of the selection that did not fit. */
  droppedMeals: Recipe[];
}

const PHASE_DESCRIPTIONS: Record<PhaseType, string> = {
  bulk: 'I am bulking and struggle to eat enough, so keep portions compact.',
  cut: 'I am cutting, so protein matters most.',
  maintain: 'I am maintaining my weight.',
};

function describeMeal({ name, type, kcal, proteinG, carbsG, fatG, ingredients }: Recipe): string {
  const figures = `${Math.round(kcal)} kcal, P ${Math.round(proteinG)}, C ${Math.round(carbsG)}, F ${Math.round(fatG)}`;
  const amounts = ingredients.map(item => `${item.name} ${roundToDecimals(item.grams, 1)} g`);
  const recipe = amounts.length > 0 ? amounts.join('; ') : 'no recipe yet, so write one';
  return `- ${name} (${type}; ${figures}): ${recipe}`.replace(/\s+/g, ' ');
}

function writePromptText(input: PromptInput, meals: readonly Recipe[]): string {
  const { profile, age, weightKg, phaseType, targets, weekStart } = input;
  return `Plan one week of meals for me, starting ${formatDate(weekStart, 'weekday')} ${weekStart}.

ME: ${profile.sex}, ${age}, ${profile.heightCm} cm, ${roundToDecimals(weightKg, 1)} kg, goal ${profile.goalWeightKg} kg, activity factor ${profile.activity}, trains ${profile.trainingDays} days a week. ${PHASE_DESCRIPTIONS[phaseType]}
DAILY TARGETS: ${targets.kcal} kcal, ${targets.proteinG} g protein, ${targets.fatG} g fat, ${targets.carbsG} g carbs. Calories come first: keep every day between ${Math.round(targets.kcal * 0.95)} and ${Math.round(targets.kcal * 1.05)} kcal. Then reach the protein. Fat and carbs are only a guide.
STORE: ${profile.storeName || 'any supermarket'}. CURRENCY: ${profile.currency}.

MY MEALS (figures and grams are for one serving):
${meals.map(describeMeal).join('\n')}

RULES
1. Exactly 7 days, day 1 first, ${MINIMUM_MEALS_PER_DAY}-${MAXIMUM_MEALS_PER_DAY} meals each, in the order I eat them. Write every day out; never abbreviate.
2. kcal, proteinG, carbsG, fatG and grams describe ONE serving. "servings" is how many I eat at that meal, from 0.5 to 2 in steps of 0.25. A day's total is the sum of kcal x servings; check it for each day.
3. Build the week from my meals and use as many of them as fit. Keep their exact names and figures, and give them "ingredients":[] and "steps":[] because my app already has them. Add or change a meal only if the targets need it: give it a new name, and write its ingredients and steps the first time it appears.
4. "shopping" covers every ingredient for the whole week, named in English as the shelf would, in pack sizes my store sells, in the order I would walk its aisles. "price" is the estimated total for that line, at most ${getPriceLimit(profile.currency)}.
5. "prep" does the week's cooking in one session of about 2 hours, in order, in short steps with amounts. Leave meals that take under 15 minutes to be made on the day. Start a step with "Meanwhile," when it runs during the step before it. Freeze cooked portions for days 4 to 7.
6. Numbers are plain numbers, without units. No comments.

Reply with JSON only, in one code block, without indentation, in this schema:
${REPLY_SCHEMA_TEXT}`;
}

/** Drops meals from the end of the selection until the text is under `PROMPT_LENGTH_LIMIT`. */
export function buildPrompt(input: PromptInput): Prompt {
  const includedMeals = input.meals.slice(0, MAXIMUM_SELECTION_SIZE);
  let text = writePromptText(input, includedMeals);
  while (text.length >= PROMPT_LENGTH_LIMIT && includedMeals.length > 0) {
    includedMeals.pop();
    text = writePromptText(input, includedMeals);
  }
  return { text, droppedMeals: input.meals.slice(includedMeals.length) };
}
