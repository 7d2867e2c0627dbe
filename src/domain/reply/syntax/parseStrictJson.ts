import { MAXIMUM_NESTING_DEPTH } from '../limits';
import type { JsonRecord } from '../records';
import { THREE_DECIMALS } from './repairScalar';
import type { JsonDocument } from './scanJson';

/** A document usually ends before a fence or a blank line. A wrong end only fails to parse. */
function sliceLikelySource(text: string, startIndex: number): string {
  const boundary = /```|\n\n/g;
  boundary.lastIndex = startIndex;
  const block = text.slice(startIndex, boundary.exec(text)?.index);
  return block.slice(0, block.lastIndexOf('}') + 1);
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

/** `source` starts with a brace. Returns null if it is not valid JSON. */
export function parseJsonObject(source: string): JsonRecord | null {
  try {
    return JSON.parse(source);
  } catch {
    return null;
  }
}

/**
 * Reads the object at `startIndex` with the native parser. Returns null if that fails or could have
 * lost something: `JSON.parse` keeps only the last of two equal keys, and reads `1.050` as 1.05.
 */
export function parseStrictJson(text: string, startIndex: number): JsonDocument | null {
  const source = sliceLikelySource(text, startIndex);
  const value = parseJsonObject(source);
  if (!value) {
    return null;
  }
  const hasEveryKey = countKeys(value, 1) === source.split('":').length - 1;
  const mayHaveLostData = !hasEveryKey || THREE_DECIMALS.test(source) || source.includes('"...":');
  return mayHaveLostData ? null : { value, endIndex: startIndex + source.length };
}
