import { normalizeText } from '../common/text';

/** American words, each with the word that the catalogue uses. */
const SYNONYMS = Object.entries({
  chili: 'chilli',
  cilantro: 'coriander',
  eggplant: 'aubergine',
  ground: 'mince',
  oatmeal: 'porridge',
  shrimp: 'prawn',
  yogurt: 'yoghurt',
  zucchini: 'courgette',
});
const MINIMUM_SYNONYM_PREFIX_LENGTH = 4;

/** Returns the normalized words of `text`, each followed by one space. Apostrophes are dropped. */
export function toSearchText(text: string): string {
  return `${normalizeText(text.replace(/['‘’]/g, '').replace(/[-–—,.;:!?&()/"“”]/g, ' '))} `;
}

/** Returns the substrings that match `word`: itself, its singular ending a word, and synonyms. */
function listWordVariants(word: string): string[] {
  const singulars = [word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
  const wholeWords = singulars.filter(singular => singular !== word && singular.length > 2);
  const synonyms = SYNONYMS.filter(
    ([american]) => word.length >= MINIMUM_SYNONYM_PREFIX_LENGTH && american.startsWith(word),
  ).map(([, british]) => british);
  return [word, ...wholeWords.map(singular => `${singular} `), ...synonyms];
}

/** Returns a predicate that accepts a `toSearchText` result containing every word of `query`. */
export function createTextMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(' ').filter(Boolean).map(listWordVariants);
  return searchText =>
    words.every(variants => variants.some(variant => searchText.includes(variant)));
}
