import vocabulary from '../../data/productWords.json';
import { normalizeText } from '../common/text';

function toSingular(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(/[^\p{L}\p{M}]+/u)
    .filter(word => word !== '')
    .map(toSingular);
}

const DESCRIPTORS = new Set(vocabulary.descriptors.flatMap(splitWords));
const STAPLES = new Set(vocabulary.staples);

/** Maps a name of one or two words to the first name of its synonym group. */
const PRODUCTS_BY_NAME = new Map(
  vocabulary.synonyms.flatMap(names => names.map(name => [splitWords(name).join(' '), names[0]!])),
);

/**
 * Returns the words that identify the product called `name`, with synonyms unified and descriptors
 * removed. A known two-word name counts as one word, so that peanut butter is not butter.
 */
export function listProductWords(name: string): string[] {
  const words = splitWords(name);
  const productWords: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index]!;
    const twoWordProduct = PRODUCTS_BY_NAME.get(`${word} ${words[index + 1]}`);
    if (twoWordProduct) {
      productWords.push(twoWordProduct);
      index += 1;
    } else if (!DESCRIPTORS.has(word)) {
      productWords.push(PRODUCTS_BY_NAME.get(word) ?? word);
    }
  }
  return productWords;
}

/** Returns true if every product word of `name` is in `STAPLES`, as for water and salt. */
export function isStaple(name: string): boolean {
  const words = listProductWords(name);
  return words.length > 0 && words.every(word => STAPLES.has(word));
}
