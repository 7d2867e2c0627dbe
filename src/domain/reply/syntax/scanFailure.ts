import { isPlaceholderRemark } from '../placeholders';
import {
  findNextJsonLine,
  getPrecedingWhitespace,
  hasBlankLine,
  isChatLine,
  isFence,
  isMessageEnd,
  sampleLine,
} from './messageBreaks';

export type ScanFailureKind =
  'interrupted' | 'mismatched_parts' | 'placeholder' | 'syntax' | 'duplicate_key' | 'too_deep';

/** For `interrupted`, `index` is the end of the JSON read so far; otherwise it is the fault. */
export class ScanFailure {
  constructor(
    readonly kind: ScanFailureKind,
    readonly index: number,
    readonly isInString = false,
  ) {}
}

const PARTIAL_TOKEN = /^[\w/\\`.-]{1,20} ?$/;

/** Tests whether the line at `index` is text between two messages, or after the last one. */
function startsMessageGap(text: string, index: number, isAfterBlankLine: boolean): boolean {
  const jsonIndex = findNextJsonLine(text, index);
  if (jsonIndex < 0) {
    return true;
  }
  const gapLines = text.slice(index, jsonIndex).split('\n');
  return (
    gapLines.some(line => isFence(line) || isChatLine(line)) ||
    (isAfterBlankLine && !gapLines.some(isPlaceholderRemark))
  );
}

/** Explains why the token at `index` cannot continue the JSON. */
export function classifyUnexpectedToken(text: string, index: number): ScanFailure {
  const line = sampleLine(text, index);
  const whitespace = getPrecedingWhitespace(text, index);
  const startsLine = whitespace.includes('\n');
  const isAfterBlankLine = hasBlankLine(whitespace);
  const previousLineEnd = startsLine ? index - whitespace.length + whitespace.indexOf('\n') : index;

  if (isMessageEnd(text, index)) {
    return new ScanFailure('interrupted', previousLineEnd);
  }
  if (/^(?:\.\.\.|…)/.test(line)) {
    return new ScanFailure('placeholder', index);
  }
  if (!isAfterBlankLine && PARTIAL_TOKEN.test(line) && isMessageEnd(text, index + line.length)) {
    return new ScanFailure('interrupted', index + line.length);
  }
  if (startsLine && startsMessageGap(text, index, isAfterBlankLine)) {
    return new ScanFailure('interrupted', previousLineEnd);
  }
  const [, remark = '', nextCharacter] = /^([^"“{}\]]*)(.?)/.exec(line) ?? [];
  const isEndOfString = nextCharacter === '"';
  const isPlaceholder = !isEndOfString && isPlaceholderRemark(remark);
  return new ScanFailure(isPlaceholder ? 'placeholder' : 'syntax', index);
}
