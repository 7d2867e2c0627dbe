import { hasBlankLine, isMessageEnd, skipWhitespace } from './messageBreaks';
import { canEndString, getInnerQuoteRole } from './quoteRules';
import { decodeString } from './repairScalar';
import { ScanFailure } from './scanFailure';

/** Backticks inside a sentence are text. A fence ends its line, or another one opens soon after. */
const FENCE = /```(?=\w* *(?:\n|$)|.{0,80}```json)/;

function createStops(pattern: RegExp): RegExp {
  return new RegExp(`${pattern.source}|${FENCE.source}`, 'g');
}

const CURLY_DOUBLE_STOPS = createStops(/["“”\\\n]/);
const CURLY_SINGLE_STOPS = createStops(/['‘’\\\n]/);
/** For each opening delimiter, the characters at which the scan has to decide something. */
const STOPS_BY_DELIMITER = new Map([
  // A curly mark ends a straight string only where autocorrect changed one delimiter of the two.
  ['"', createStops(/["\\\n]|“[^“”"\\\n]*”|”(?=, ?["“]\w+["”]:|\}[,\]\n]|,?\n)/)],
  ["'", createStops(/['\\\n]/)],
  ['`', /```|[`\\\n]/g],
  ['“', CURLY_DOUBLE_STOPS],
  ['”', CURLY_DOUBLE_STOPS],
  ['„', CURLY_DOUBLE_STOPS],
  ['‘', CURLY_SINGLE_STOPS],
  ['’', CURLY_SINGLE_STOPS],
]);
const SENTENCE_END = /[.!?:)]/;

export function isStringStart(text: string, index: number): boolean {
  return STOPS_BY_DELIMITER.has(text.charAt(index)) && !text.startsWith('```', index);
}

/** A string that includes the document's closing brackets lacks a delimiter and is not cut off. */
function classifyUnterminatedString(
  text: string,
  startIndex: number,
  endIndex: number,
): ScanFailure {
  return /\]\s*\}$/.test(text.slice(startIndex, endIndex).trimEnd())
    ? new ScanFailure('syntax', startIndex)
    : new ScanFailure('interrupted', endIndex, true);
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
  // If the string turns out to be broken, its first blank line was the end of a message.
  let blankLineIndex: number | undefined;
  let searchIndex = startIndex + 1;

  for (;;) {
    stops.lastIndex = searchIndex;
    const { index, 0: stop } = stops.exec(text) ?? { index: text.length, 0: '' };
    searchIndex = index + stop.length;
    if (stop === '' || stop === '```') {
      throw classifyUnterminatedString(text, startIndex, blankLineIndex ?? index);
    }
    if (stop === '\\') {
      searchIndex += text.charAt(searchIndex) === '\n' ? 0 : 1;
    } else if (stop === '\n') {
      searchIndex = skipWhitespace(text, index);
      const isBlank = hasBlankLine(text.slice(index, searchIndex));
      if (isMessageEnd(text, index) || (isBlank && !SENTENCE_END.test(text.charAt(index - 1)))) {
        throw classifyUnterminatedString(text, startIndex, blankLineIndex ?? index);
      }
      if (isKey) {
        throw new ScanFailure('syntax', startIndex);
      }
      blankLineIndex ??= isBlank ? index : undefined;
    } else if (stop.length > 1) {
      // A complete curly quotation inside straight delimiters is text.
      continue;
    } else if (!isQuotationOpen && canEndString(text, index, isKey)) {
      const value = decodeString(text.slice(startIndex + 1, index));
      if (value === null) {
        throw new ScanFailure('syntax', startIndex);
      }
      return { value, endIndex: searchIndex };
    } else {
      const role = getInnerQuoteRole(text, index, isQuotationOpen);
      if (role === 'invalid') {
        throw blankLineIndex
          ? classifyUnterminatedString(text, startIndex, blankLineIndex)
          : new ScanFailure('syntax', startIndex);
      }
      isQuotationOpen = role === 'opening' || (isQuotationOpen && role === 'text');
    }
  }
}
