import { MAXIMUM_NESTING_DEPTH } from '../limits';
import { isPlaceholderRemark, isPlaceholderValue } from '../placeholders';
import type { JsonRecord } from '../records';
import { isChatLine, sampleLine, skipWhitespace } from './messageBreaks';
import { decodeBareValue, isLiteral } from './repairScalar';
import { classifyUnexpectedToken, ScanFailure } from './scanFailure';
import { isStringDelimiter, scanString } from './scanString';

export interface JsonDocument {
  value: JsonRecord;
  endIndex: number;
}

interface Cursor {
  readonly text: string;
  index: number;
  /** The document's first key. Seeing it open a nested object means that the reply restarted. */
  firstKey?: string;
}

const COMMENT = /(?:\/\/|#)(.*)|\/\*([^]*?)(?:\*\/|(?=\n?```)|$)/y;
const PLAIN_KEY = /["“'‘](\w+)["”'’]: ?/y;
const BARE_KEY = /([\w$]+(?: \d+)?) ?:/y;
const PLAIN_INTEGER = /\d+(?=,[ \n"]|[\]}])/y;
/** Runs to a delimiter, a comment or the next unquoted key. A comma between digits is included. */
const BARE_VALUE = /(?:\d,(?=\d)|\/(?![/*])|[ \t](?!\w+:)|[^\s,:{}[\]"“”'‘’/#`]){1,200}/y;
const BARE_ELEMENT = /[\w.+-]+/y;
const WEEK_KEY = /^(?:week.?start|days)$/i;

function consume(cursor: Cursor, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = cursor.index;
  const match = pattern.exec(cursor.text);
  if (match) {
    cursor.index = pattern.lastIndex;
  }
  return match;
}

/** Skips whitespace and comments, and returns the next character. */
function peekToken(cursor: Cursor): string {
  const { text } = cursor;
  for (;;) {
    const character = text.charAt(cursor.index);
    if (character === ' ' || character === '\n' || character === '\t') {
      cursor.index = skipWhitespace(text, cursor.index);
      continue;
    }
    const comment = character === '/' || character === '#' ? consume(cursor, COMMENT) : null;
    if (!comment) {
      return character;
    }
    const isLastInList = text.charAt(skipWhitespace(text, cursor.index)) === ']';
    if (isPlaceholderRemark(comment[1] ?? comment[2] ?? '', isLastInList)) {
      throw new ScanFailure('placeholder', comment.index);
    }
  }
}

function readString(cursor: Cursor, isKey: boolean): string {
  const { value, endIndex } = scanString(cursor.text, cursor.index, isKey);
  cursor.index = endIndex;
  return value;
}

/** Reads a key and its colon. */
function readKey(cursor: Cursor): string {
  const { text, index } = cursor;
  const plainKey = consume(cursor, PLAIN_KEY)?.[1];
  if (plainKey !== undefined) {
    return plainKey;
  }
  if (!isStringDelimiter(text.charAt(index))) {
    const isSpeakerLabel = text.charAt(index - 1) === '\n' && isChatLine(sampleLine(text, index));
    const bareKey = isSpeakerLabel ? undefined : consume(cursor, BARE_KEY)?.[1];
    if (bareKey === undefined) {
      throw classifyUnexpectedToken(text, index);
    }
    return bareKey;
  }
  const key = readString(cursor, true);
  if (isPlaceholderValue(key)) {
    throw new ScanFailure('placeholder', index);
  }
  if (peekToken(cursor) !== ':') {
    throw classifyUnexpectedToken(text, cursor.index);
  }
  cursor.index += 1;
  return key;
}

/** Unquoted text is a value only on the line of its key. Elsewhere it is prose or damage. */
function readBareValue(cursor: Cursor, allowsText: boolean): unknown {
  const { text, index } = cursor;
  const integer = consume(cursor, PLAIN_INTEGER);
  if (integer) {
    return Number(integer[0]);
  }
  const source = consume(cursor, allowsText ? BARE_VALUE : BARE_ELEMENT)?.[0].trimEnd() ?? '';
  if (source === '' || !(allowsText || isLiteral(source))) {
    throw classifyUnexpectedToken(text, index);
  }
  cursor.index = index + source.length;
  if (isStringDelimiter(text.charAt(cursor.index))) {
    throw new ScanFailure('syntax', index);
  }
  return decodeBareValue(source);
}

function readValue(cursor: Cursor, depth: number, isAfterKey: boolean): unknown {
  const previousIndex = cursor.index;
  const character = peekToken(cursor);
  if (character === '{' || character === '[') {
    if (depth >= MAXIMUM_NESTING_DEPTH) {
      throw new ScanFailure('too_deep', cursor.index);
    }
    return character === '{' ? readObject(cursor, depth + 1) : readArray(cursor, depth + 1);
  }
  if (isStringDelimiter(character)) {
    return readString(cursor, false);
  }
  const isOnKeyLine = isAfterKey && !cursor.text.slice(previousIndex, cursor.index).includes('\n');
  return readBareValue(cursor, isOnKeyLine);
}

/** Skips the comma after an entry, if there is one. Two commas mean that an entry is missing. */
function skipSeparator(cursor: Cursor): void {
  if (peekToken(cursor) === ',') {
    cursor.index += 1;
  }
}

function readArray(cursor: Cursor, depth: number): unknown[] {
  const elements: unknown[] = [];
  cursor.index += 1;
  while (peekToken(cursor) !== ']') {
    elements.push(readValue(cursor, depth, false));
    skipSeparator(cursor);
  }
  cursor.index += 1;
  return elements;
}

function readObject(cursor: Cursor, depth: number): JsonRecord {
  const record: JsonRecord = Object.create(null);
  const objectIndex = cursor.index;
  cursor.index += 1;
  while (peekToken(cursor) !== '}') {
    const keyIndex = cursor.index;
    const key = readKey(cursor);
    if (depth > 1 && key === cursor.firstKey && WEEK_KEY.test(key)) {
      throw new ScanFailure('interrupted', objectIndex);
    }
    cursor.firstKey ??= key;
    const value = readValue(cursor, depth, true);
    if (key in record && JSON.stringify(record[key]) !== JSON.stringify(value)) {
      throw new ScanFailure('duplicate_key', keyIndex);
    }
    record[key] = value;
    skipSeparator(cursor);
  }
  cursor.index += 1;
  return record;
}

/**
 * Reads the object that opens at `startIndex` and checks that it is complete. Commas, comments and
 * the style of quoting are tolerated. No bracket, key or value is ever added or dropped.
 */
export function scanJson(text: string, startIndex: number): JsonDocument | ScanFailure {
  const cursor: Cursor = { text, index: startIndex };
  try {
    return { value: readObject(cursor, 1), endIndex: cursor.index };
  } catch (error) {
    if (error instanceof ScanFailure) {
      return error;
    }
    throw error;
  }
}
