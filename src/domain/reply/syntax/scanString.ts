import { hasBlankLine, isMessageEnd, skipWhitespace } from './messageBreaks';
import { decodeString } from './repairScalar';
import { ScanFailure } from './scanFailure';

const CURLY_DOUBLE_STOPS = /["“”\\\n]|```/g;
const CURLY_SINGLE_STOPS = /['‘’\\\n]|```/g;
/** For each opening delimiter, the characters at which the scan has to decide something. */
const STOPS_BY_DELIMITER = new Map([
  ['"', /["\\\n]|```/g],
  ["'", /['\\\n]|```/g],
  ['“', CURLY_DOUBLE_STOPS],
  ['”', CURLY_DOUBLE_STOPS],
  ['„', CURLY_DOUBLE_STOPS],
  ['‘', CURLY_SINGLE_STOPS],
  ['’', CURLY_SINGLE_STOPS],
]);

const NEXT_ENTRY = String.raw`["“”„'‘’{[]|[\w$]+ ?(?::|\n|$)|(?:[\d.-]+|true|false|null) ?[,\]]`;
const ENTRY_END = String.raw`[\]}\n#…]|\/[/*]|\/?$|\.\.\.|\x60{3}`;
/** What can follow the closing delimiter of a value. */
const AFTER_VALUE = new RegExp(
  String.raw`[ \t]*(?:${ENTRY_END}|,[ \t]*(?:${NEXT_ENTRY}|${ENTRY_END}|[,(</]))|[ \t]+(?:["“'‘{]|\w+:)`,
  'y',
);
const AFTER_KEY = /\s*:|[ \t]*(?:\n|$|```)/y;

const WORD_CHARACTER = /[^\s!-/:-@[-`{-~“”‘’]/;
const MEASURE_CHARACTER = /[\d¼½¾]/;
const SENTENCE_END = /[.!?:)]/;

export function isStringDelimiter(character: string): boolean {
  return STOPS_BY_DELIMITER.has(character);
}

function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

type QuoteRole = 'opening' | 'closing' | 'text' | 'invalid';

/** Classifies an unescaped quotation mark that does not end its string. */
function getInnerQuoteRole(text: string, index: number, isQuotationOpen: boolean): QuoteRole {
  const [previous, next] = [text.charAt(index - 1), text.charAt(index + 1)];
  const isSingle = "'‘’".includes(text.charAt(index));
  if (next === ':') {
    // The end of a key: the string has lost its own end.
    return 'invalid';
  }
  if (isSingle && WORD_CHARACTER.test(previous) && WORD_CHARACTER.test(next)) {
    return 'text';
  }
  if (isQuotationOpen) {
    return 'closing';
  }
  if ((isSingle ? WORD_CHARACTER : MEASURE_CHARACTER).test(previous)) {
    return 'text';
  }
  return /[\s("“'‘—–/-]/.test(previous) && /\S/.test(next) ? 'opening' : 'invalid';
}

/** Tests for the inch sign in `"a 10" // 25 cm pan"`, which looks like an end before a comment. */
function isInchSignBeforeSlashes(text: string, index: number): boolean {
  return (
    text.startsWith(' //', index + 1) &&
    /^\d[^\n]{4}[^\n"]*"[,\]}\n]/.test(text.slice(index - 1, index + 80))
  );
}

/**
 * Reads the string that opens at `startIndex`. Unescaped quotation marks are kept as text if they
 * pair up or are inch signs or apostrophes. Any other is a fault, as it may hide a missing span.
 */
export function scanString(
  text: string,
  startIndex: number,
  isKey: boolean,
): { value: string; endIndex: number } {
  const stops = STOPS_BY_DELIMITER.get(text.charAt(startIndex)) ?? CURLY_DOUBLE_STOPS;
  let isQuotationOpen = false;
  let blankLineIndex: number | undefined;
  const createInterruption = (index: number) =>
    new ScanFailure('interrupted', blankLineIndex ?? index, true);

  let searchIndex = startIndex + 1;
  while (matchesAt(stops, text, searchIndex)) {
    const index = stops.lastIndex - 1;
    const character = text.charAt(index);
    searchIndex = index + 1;
    if (character === '\\') {
      searchIndex += text.charAt(searchIndex) === '\n' ? 0 : 1;
    } else if (character === '`') {
      throw createInterruption(index - 2);
    } else if (character === '\n') {
      searchIndex = skipWhitespace(text, index);
      const isBlank = hasBlankLine(text.slice(index, searchIndex));
      if (isMessageEnd(text, index) || (isBlank && !SENTENCE_END.test(text.charAt(index - 1)))) {
        throw createInterruption(index);
      }
      if (isKey) {
        throw new ScanFailure('syntax', startIndex);
      }
      blankLineIndex ??= isBlank ? index : undefined;
    } else {
      if (
        !isQuotationOpen &&
        matchesAt(isKey ? AFTER_KEY : AFTER_VALUE, text, searchIndex) &&
        !isInchSignBeforeSlashes(text, index)
      ) {
        const value = decodeString(text.slice(startIndex + 1, index));
        if (value === null) {
          throw new ScanFailure('syntax', startIndex);
        }
        return { value, endIndex: searchIndex };
      }
      const role = getInnerQuoteRole(text, index, isQuotationOpen);
      if (role === 'invalid') {
        throw blankLineIndex ? createInterruption(index) : new ScanFailure('syntax', startIndex);
      }
      isQuotationOpen = role === 'opening' || (isQuotationOpen && role === 'text');
    }
  }
  throw createInterruption(text.length);
}
