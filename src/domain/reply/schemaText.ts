/** The last line of the prompt. */
export const REPLY_SCHEMA_TEXT =
  '{"weekStart":"YYYY-MM-DD","days":[{"meals":[{"name":"","type":"breakfast|lunch|dinner|snack|shake","servings":1,"kcal":0,"proteinG":0,"carbsG":0,"fatG":0,"ingredients":[{"name":"","grams":0,"aisle":""}],"steps":[""]}]}],"shopping":[{"name":"","qty":0,"unit":"","aisle":"","price":0}],"prep":[{"text":"","minutes":0}]}';
