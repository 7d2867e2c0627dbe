import { isPlaceholderComment, isPlaceholderValue, type CommentPosition } from '../placeholders';
import { isChatLine, sampleLine, skipWhitespace } from './messageBreaks';
import { decodeBareValue, isLiteral } from './repairScalar';
import { classifyUnexpectedToken, ScanFailure } from './scanFailure';
import { isStringStart, scanString } from './scanString';

export interface Cursor {
  readonly text: string;
  index: number;
}

const MAXIMUM_INDENTATION = 40;
const WHITESPACE = ' \n\t\u3000';
const COMMENT = /(?:\/\/|#)(.*)|\/\*([^]*?)(?:\*\/|(?=\n?```)|$)/y;
const PLAIN_KEY = /["“'‘](\w+)["”'’]: ?/y;
const QUOTED_KEY = /^["“'‘]\w+["”'’]:/;
const BARE_KEY = /([\w$]+(?: \d+)?) ?:/y;
const PLAIN_INTEGER = /\d+(?=,[ \n"]|[\]}])/y;
/** Runs to a delimiter, a comment or the next unquoted key. A comma between digits is included. */
const BARE_VALUE = /(?:\d,(?=\d)|\/(?![/*])|[ \t](?!\w+:)|[^\s,:{}[\]"“”'‘’/#`]){1,200}/y;
const BARE_ELEMENT = /[\w.+-]+/y;
const CITATION_NUMBERS = /(?:\[\d+\])+/y;

function consume(cursor: Cursor, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = cursor.index;
  const match = pattern.exec(cursor.text);
  if (match) {
    cursor.index = pattern.lastIndex;
  }
  return match;
}

function getCommentPosition(text: string, startIndex: number, endIndex: number): CommentPosition {
  const nextCharacter = text.charAt(skipWhitespace(text, endIndex));
  if (nextCharacter !== ']' && nextCharacter !== '}') {
    return 'annotation';
  }
  const precedingText = text.slice(Math.max(0, startIndex - MAXIMUM_INDENTATION), startIndex);
  if (/[[{\n]\s*$/.test(precedingText)) {
    return 'afterLastEntry';
  }
  // In an object, a comment without a comma before it only describes the last value.
  return nextCharacter === ']' || /,\s*$/.test(precedingText) ? 'besideLastEntry' : 'annotation';
}

/** Skips whitespace and comments, and returns the next character. */
export function peekToken(cursor: Cursor): string {
  const { text } = cursor;
  for (;;) {
    const character = text.charAt(cursor.index);
    if (character !== '' && WHITESPACE.includes(character)) {
      cursor.index = skipWhitespace(text, cursor.index);
      continue;
    }
    const comment = character === '/' || character === '#' ? consume(cursor, COMMENT) : null;
    if (!comment) {
      return character;
    }
    const position = getCommentPosition(text, comment.index, cursor.index);
    if (isPlaceholderComment(comment[1] ?? comment[2] ?? '', position)) {
      throw new ScanFailure('placeholder', comment.index);
    }
  }
}

export function readString(cursor: Cursor, isKey: boolean): string {
  const { value, endIndex } = scanString(cursor.text, cursor.index, isKey);
  cursor.index = endIndex;
  return value;
}

/** Reads a key and its colon. */
export function readKey(cursor: Cursor): string {
  const { text, index } = cursor;
  const plainKey = consume(cursor, PLAIN_KEY)?.[1];
  if (plainKey !== undefined) {
    return plainKey;
  }
  if (!isStringStart(text, index)) {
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
export function readBareValue(cursor: Cursor, allowsText: boolean): unknown {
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
  if (isStringStart(text, cursor.index) && !QUOTED_KEY.test(sampleLine(text, cursor.index))) {
    throw new ScanFailure('syntax', index);
  }
  return decodeBareValue(source);
}

/** Skips citations such as `[1][2]`. Call it only where a list cannot start. */
export function skipCitations(cursor: Cursor): void {
  if (peekToken(cursor) === '[') {
    consume(cursor, CITATION_NUMBERS);
  }
}

/** Skips the comma after an entry, and only one: two commas mean that an entry is missing. */
export function skipSeparator(cursor: Cursor): void {
  skipCitations(cursor);
  if (peekToken(cursor) === ',') {
    cursor.index += 1;
  }
}
