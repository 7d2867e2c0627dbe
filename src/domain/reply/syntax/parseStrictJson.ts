import { MAXIMUM_NESTING_DEPTH } from '../limits';
import type { JsonRecord } from '../records';
import { THREE_DECIMALS } from './repairScalar';
import type { JsonDocument } from './scanJson';

/** What usually follows a document's last brace. A wrong guess only costs a failed parse. */
const END_MARKERS = ['```', '}\n\n'];

function guessEndIndex(text: string, startIndex: number): number {
  const markerIndexes = END_MARKERS.map(marker => text.indexOf(marker, startIndex));
  const limit = Math.min(text.length, ...markerIndexes.filter(index => index >= 0));
  return text.lastIndexOf('}', limit) + 1;
}

/** Returns the number of keys at every level, or NaN if `container` nests too deeply. */
function countKeys(container: object, depth: number): number {
  if (depth > MAXIMUM_NESTING_DEPTH) {
    return NaN;
  }
  const children: unknown[] = Object.values(container);
  let keyCount = Array.isArray(container) ? 0 : children.length;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (typeof child === 'object' && child !== null) {
      keyCount += countKeys(child, depth + 1);
    }
  }
  return keyCount;
}

/**
 * Reads the object at `startIndex` with the native parser. Returns null if that fails or could have
 * lost something: `JSON.parse` keeps only the last of two equal keys, and reads `1.050` as 1.05.
 */
export function parseStrictJson(text: string, startIndex: number): JsonDocument | null {
  const endIndex = guessEndIndex(text, startIndex);
  const source = text.slice(startIndex, endIndex);
  let value: JsonRecord;
  try {
    value = JSON.parse(source);
  } catch {
    return null;
  }
  const hasEveryKey = countKeys(value, 1) === source.split('":').length - 1;
  const mayHaveLostData = !hasEveryKey || THREE_DECIMALS.test(source) || source.includes('"...":');
  return mayHaveLostData ? null : { value, endIndex };
}
