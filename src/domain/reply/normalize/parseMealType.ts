import { MEAL_TYPES, type MealType } from '../../meals/types';

const TYPE_WORDS: Record<MealType, RegExp> = {
  breakfast: /^(?:breakfast|brekkie|brunch)$/,
  lunch: /^(?:lunch|luncheon|lunchtime)$/,
  dinner: /^(?:dinner|supper)$/,
  snack: /^(?:snack|dessert|treat|pudding)s?$/,
  shake: /^(?:shake|milkshake|smoothie|drink|beverage|gainer)s?$/,
};

/** Labels that name a time and no type. */
const TIME_LABELS: [RegExp, MealType][] = [
  [/^morning meal$/, 'breakfast'],
  [/^(?:mid ?day|noon) meal$/, 'lunch'],
  [/^evening meal$/, 'dinner'],
  [
    /^(?:(?:pre|post) ?(?:workout|training|bed)(?: meal)?|bedtime|before bed|mid morning)$/,
    'snack',
  ],
];

function findType(word: string): MealType | undefined {
  return MEAL_TYPES.find(type => TYPE_WORDS[type].test(word));
}

/** Returns the type that `label` names, or null if it names none or offers a choice. */
export function parseMealType(label: string): MealType | null {
  const spacedLabel = label.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  const words: string[] = spacedLabel.match(/[a-z]+/g) ?? [];
  // The last noun is the head (`breakfast smoothie`), except after a preposition.
  const types = words
    .filter((_, index) => !/^(?:after|before|with|pre|post)$/.test(words[index - 1] ?? ''))
    .flatMap(word => findType(word) ?? []);
  if (new Set(types).size > 1 && /[|/,&]| or | and /.test(spacedLabel)) {
    return null;
  }
  const phrase = words.join(' ');
  return types.at(-1) ?? TIME_LABELS.find(([pattern]) => pattern.test(phrase))?.[1] ?? null;
}
