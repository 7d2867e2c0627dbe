import { formatNumber } from '../common/formatNumber';
import { removeReasoning } from './extract/removeAsides';
import { FIX_REQUEST_OPENING } from './fixRequestText';
import { MAXIMUM_ENTRY_COUNT, MAXIMUM_NESTING_DEPTH, MAXIMUM_REPLY_LENGTH } from './limits';
import { REPLY_SCHEMA_TEXT } from './schemaText';
import type { ScanFailure, ScanFailureKind } from './syntax/scanFailure';
import type { ReplyError } from './types';

const EXCERPT_LENGTH = 60;
const EXCERPT_LEAD_LENGTH = 15;
const PROMPT_WORDING = /plan one week of meals for me|reply with json only/i;

const FIGURE_IN_LIST = /(?:kcal|price|minutes)["”'’]: ?\d/;
const DOCUMENT_END = /\]\s*\}/;

export const PLACEHOLDER_RULE = 'every entry must be written out in full';

export const TOO_LONG_ERROR: ReplyError = {
  code: 'too_large',
  summary: 'This is too long to be one week’s reply',
  message: `the reply must be at most ${formatNumber(MAXIMUM_REPLY_LENGTH)} characters`,
};

export const TOO_MANY_ENTRIES_ERROR: ReplyError = {
  code: 'too_large',
  summary: 'The reply has too many items for one week',
  message: `the lists must have at most ${formatNumber(MAXIMUM_ENTRY_COUNT)} entries in all`,
};

export const UNFINISHED_REASONING_ERROR: ReplyError = {
  code: 'truncated',
  summary: 'The reply stops while the assistant is still thinking',
  message: 'the reply must include the final answer',
};

const PROMPT_PASTED_ERROR: ReplyError = {
  code: 'prompt_pasted',
  summary: 'This is your message, not the assistant’s reply',
  message: 'send it to your assistant, then paste what it answers',
};

const NO_JSON_ERROR: ReplyError = {
  code: 'no_json',
  summary: 'There’s no meal plan here that Helpings can read',
  message: 'the reply must contain the week as JSON',
};

const MISSING_START_ERROR: ReplyError = {
  code: 'truncated',
  summary: 'The start of the reply is missing',
  message: 'the JSON must be copied from its first line',
};

export const SCAN_ERRORS: Record<ScanFailureKind, ReplyError> = {
  interrupted: {
    code: 'truncated',
    summary: 'The reply was cut off before the end',
    message: 'the JSON must be complete',
  },
  mismatched_parts: {
    code: 'truncated',
    summary: 'The next part doesn’t carry on from where the reply was cut off',
    message: 'the parts must join up without a gap',
  },
  placeholder: {
    code: 'placeholder',
    summary: 'The assistant skipped part of the week',
    message: PLACEHOLDER_RULE,
  },
  syntax: {
    code: 'syntax',
    summary: 'Part of the reply is garbled or missing',
    message: 'the reply must be valid JSON',
  },
  duplicate_key: {
    code: 'syntax',
    summary: 'The reply gives two different values for one thing',
    message: 'a key must appear only once in an object',
  },
  too_deep: {
    code: 'too_large',
    summary: 'This is nested too deeply to be a meal plan',
    message: `the JSON must be at most ${MAXIMUM_NESTING_DEPTH} levels deep`,
  },
};

export function describeScanFailure(text: string, { kind, index }: ScanFailure): ReplyError {
  const isCutOff = kind === 'interrupted';
  const precedingText = isCutOff ? text.slice(0, index).trimEnd() : text.slice(0, index);
  const lines = precedingText.split('\n');
  const lineStart = lines.at(-1) ?? '';
  const excerpt = isCutOff
    ? lineStart.slice(-EXCERPT_LENGTH)
    : lineStart.slice(-EXCERPT_LEAD_LENGTH) +
      text.slice(index, index + EXCERPT_LENGTH - EXCERPT_LEAD_LENGTH).split('\n', 1)[0];
  return { ...SCAN_ERRORS[kind], line: lines.length, excerpt: excerpt.trim() };
}

/** Explains a text without a week. `hasTemplate` is true if it contains an unfilled schema. */
export function describeAbsentWeek(text: string, hasTemplate: boolean): ReplyError {
  const textAfterPrompt = text.split(REPLY_SCHEMA_TEXT).slice(1).at(-1) ?? '';
  const hasAnswer = /\w/.test(textAfterPrompt);
  const isOwnMessage =
    hasTemplate || PROMPT_WORDING.test(text) || text.trimStart().startsWith(FIX_REQUEST_OPENING);
  if (isOwnMessage) {
    return hasAnswer ? NO_JSON_ERROR : PROMPT_PASTED_ERROR;
  }
  const answer = removeReasoning(text) ?? '';
  return FIGURE_IN_LIST.test(answer) && DOCUMENT_END.test(answer)
    ? MISSING_START_ERROR
    : NO_JSON_ERROR;
}
