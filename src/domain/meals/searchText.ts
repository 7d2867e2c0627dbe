import { normalizeText } from '../common/text';

/** Returns the normalized words of `text`, each followed by one space. Apostrophes are dropped. */
export function toSearchText(text: string): string {
  return `${normalizeText(text.replace(/['‘’]/g, '').replace(/[-–—,.;:!?&()/"“”]/g, ' '))} `;
}

/** Returns the substrings that match `word`: itself and, for a plural, its singular ending a word. */
function listWordVariants(word: string): string[] {
  const singulars = [word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
  const wholeWords = singulars.filter(singular => singular !== word && singular.length > 2);
  return [word, ...wholeWords.map(singular => `${singular} `)];
}

/** Returns a predicate that accepts a `toSearchText` result containing every word of `query`. */
export function createTextMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(' ').filter(Boolean).map(listWordVariants);
  return searchText =>
    words.every(variants => variants.some(variant => searchText.includes(variant)));
}
