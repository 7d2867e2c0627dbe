import { MAXIMUM_NESTING_DEPTH } from '../limits';
import type { JsonRecord } from '../records';
import { NestingCheck } from './nestingCheck';
import {
  peekToken,
  readBareValue,
  readKey,
  readString,
  skipCitations,
  skipSeparator,
  type Cursor,
} from './readTokens';
import { ScanFailure } from './scanFailure';
import { isStringStart } from './scanString';

export interface JsonDocument {
  value: JsonRecord;
  endIndex: number;
}

interface DocumentCursor extends Cursor {
  /** The document's first key. Seeing it open a nested object means that the reply restarted. */
  firstKey?: string;
  readonly nesting: NestingCheck;
}

const WEEK_KEY = /^(?:week.?start|days)$/i;

/** A wrapper's key, unlike a week's, could recur inside, so its object must also start a line. */
function canStartReply(text: string, objectIndex: number, key: string): boolean {
  return WEEK_KEY.test(key) || text.charAt(objectIndex - 1) === '\n';
}

function readValue(cursor: DocumentCursor, depth: number, isAfterKey: boolean): unknown {
  const previousIndex = cursor.index;
  const character = peekToken(cursor);
  if (character === '{' || character === '[') {
    if (depth >= MAXIMUM_NESTING_DEPTH) {
      throw new ScanFailure('too_deep', cursor.index);
    }
    return character === '{' ? readObject(cursor, depth + 1) : readArray(cursor, depth + 1);
  }
  if (isStringStart(cursor.text, cursor.index)) {
    return readString(cursor, false);
  }
  const isOnKeyLine = isAfterKey && !cursor.text.slice(previousIndex, cursor.index).includes('\n');
  return readBareValue(cursor, isOnKeyLine);
}

function readArray(cursor: DocumentCursor, depth: number): unknown[] {
  const elements: unknown[] = [];
  cursor.index += 1;
  while (peekToken(cursor) !== ']') {
    elements.push(readValue(cursor, depth, false));
    skipSeparator(cursor);
  }
  cursor.index += 1;
  return elements;
}

function readObject(cursor: DocumentCursor, depth: number): JsonRecord {
  const record: JsonRecord = Object.create(null);
  const objectIndex = cursor.index;
  cursor.index += 1;
  while (peekToken(cursor) !== '}') {
    const keyIndex = cursor.index;
    const key = readKey(cursor);
    if (depth > 1 && key === cursor.firstKey && canStartReply(cursor.text, objectIndex, key)) {
      throw new ScanFailure('interrupted', objectIndex);
    }
    cursor.firstKey ??= key;
    if (cursor.text.charAt(cursor.index) === '[') {
      cursor.nesting.addListKey(key, depth, keyIndex);
    }
    const value = readValue(cursor, depth, true);
    if (key in record && JSON.stringify(record[key]) !== JSON.stringify(value)) {
      throw new ScanFailure('duplicate_key', keyIndex);
    }
    record[key] = value;
    skipSeparator(cursor);
    skipCitations(cursor);
  }
  cursor.index += 1;
  return record;
}

/**
 * Reads the object that opens at `startIndex` and checks that it is complete. Commas, comments and
 * the style of quoting are tolerated. No bracket, key or value is ever added or dropped.
 */
export function scanJson(text: string, startIndex: number): JsonDocument | ScanFailure {
  const cursor: DocumentCursor = { text, index: startIndex, nesting: new NestingCheck() };
  try {
    return { value: readObject(cursor, 1), endIndex: cursor.index };
  } catch (error) {
    if (!(error instanceof ScanFailure)) {
      throw error;
    }
    const { misplacedKeyIndex } = cursor.nesting;
    const isMissingSpan = error.kind === 'interrupted' && misplacedKeyIndex !== undefined;
    return isMissingSpan ? new ScanFailure('syntax', misplacedKeyIndex) : error;
  }
}
