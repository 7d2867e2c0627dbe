export type JsonRecord = Record<string, unknown>;

export function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

export function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `proteing` for `proteinG`, `protein_g` and `Protein (g)`. */
export function normalizeKey(key: string): string {
  return key.toLowerCase().replace(/[\s_\-().*]/g, '');
}

/** Normalized keys that are accepted for a field, in order of precedence. */
const FIELD_KEYS = {
  weekStart: ['weekstart', 'weekstartdate', 'weekstarting', 'startdate', 'weekof'],
  days: ['days', 'dailyplans', 'dailymeals'],
  shopping: ['shopping', 'shoppinglist', 'groceries', 'grocerylist'],
  prep: ['prep', 'mealprep', 'prepsteps', 'prepplan', 'prepguide'],
  currency: ['currency'],
  date: ['date'],
  day: ['day', 'weekday', 'dayofweek', 'dayname', 'daynumber', 'dayindex', 'name'],
  meals: ['meals'],
  name: ['name', 'mealname', 'itemname', 'title', 'item', 'ingredient', 'product'],
  type: ['type', 'mealtype'],
  servings: ['servings', 'serving', 'portions'],
  kcal: ['kcal', 'calories', 'kcals', 'calorieskcal', 'energykcal', 'caloriesperserving'],
  proteinG: ['proteing', 'protein', 'proteingrams', 'proteins'],
  carbsG: ['carbsg', 'carbs', 'carbg', 'carbsgrams', 'carbohydrates', 'carbohydratesg'],
  fatG: ['fatg', 'fat', 'fatgrams', 'fats', 'fatsg'],
  nutrition: ['nutrition', 'macros', 'nutritionperserving', 'perserving'],
  recipe: ['recipe'],
  ingredients: ['ingredients', 'ingredientlist', 'ingredientslist'],
  steps: ['steps', 'instructions', 'directions', 'method', 'cookingsteps', 'preparation'],
  grams: ['grams', 'gram', 'g', 'weightg', 'amountg', 'quantityg'],
  aisle: ['aisle', 'section', 'category', 'department'],
  items: ['items', 'products', 'steps', 'tasks'],
  qty: ['qty', 'quantity', 'amount'],
  unit: ['unit', 'units'],
  price: ['price', 'totalprice', 'linetotal', 'cost', 'estimatedprice', 'estimatedcost'],
  text: ['text', 'task', 'instruction', 'description', 'step'],
  minutes: ['minutes', 'mins', 'durationminutes', 'timeminutes', 'duration', 'time'],
} as const;

export type FieldName = keyof typeof FIELD_KEYS;

const normalizedRecords = new WeakMap<JsonRecord, Map<string, unknown>>();

function getValuesByNormalizedKey(record: JsonRecord): Map<string, unknown> {
  let values = normalizedRecords.get(record);
  if (!values) {
    values = new Map();
    for (const [key, value] of Object.entries(record)) {
      const normalizedKey = normalizeKey(key);
      // Two spellings that disagree leave the field without a value, which the schema refuses.
      const isConflict = values.has(normalizedKey) && values.get(normalizedKey) !== value;
      values.set(normalizedKey, isConflict ? NaN : value);
    }
    normalizedRecords.set(record, values);
  }
  return values;
}

/** Returns the value under the schema's own key, else under another spelling or a synonym. */
export function getField(record: JsonRecord, field: FieldName): unknown {
  const exactValue = record[field];
  if (exactValue !== undefined) {
    return exactValue;
  }
  const values = getValuesByNormalizedKey(record);
  const key = FIELD_KEYS[field].find(candidate => values.has(candidate));
  return key === undefined ? undefined : values.get(key);
}
