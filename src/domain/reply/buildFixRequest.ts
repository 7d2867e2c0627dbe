import { cleanReplyText } from './extract/cleanReplyText';
import { FIX_REQUEST_CLOSING, FIX_REQUEST_OPENING } from './fixRequestText';
import { groupErrorsByRule, type ReplyErrorGroup } from './groupReplyErrors';
import { REPLY_SCHEMA_TEXT } from './schemaText';
import { SCAN_ERRORS } from './textErrors';
import type { ReplyError } from './types';

const TAIL_LENGTH = 120;
const MAXIMUM_RULE_COUNT = 10;
const MAXIMUM_PATH_COUNT = 4;

const RESEND_REQUEST =
  'Send the whole week again as complete JSON, with every day and item written out.';

/** Returns the end of the JSON that stops on `line`, from the start of a key or an object. */
function findTail(replyText: string, line: number): string {
  const lines = cleanReplyText(replyText).text.split('\n', line);
  const json = lines.join('\n').replace(/```$/, '');
  const lastBlock =
    json
      .slice(-TAIL_LENGTH)
      .split(/```\w*|\n\n/)
      .at(-1) ?? '';
  const tokenIndex = lastBlock.search(/\{|["“']\w+["”']:/);
  return tokenIndex < 0 ? '' : lastBlock.slice(tokenIndex).replace(/\n\s*/g, ' ').trim();
}

function describeGroup({ error, otherPaths }: ReplyErrorGroup): string {
  const location = error.path ? `${error.path}: ` : '';
  const excerpt = error.excerpt ? `, near: ${error.excerpt}` : '';
  const unlistedCount = otherPaths.length - MAXIMUM_PATH_COUNT;
  const listedPaths = otherPaths.slice(0, MAXIMUM_PATH_COUNT).join(', ');
  const others = listedPaths
    ? ` Also at ${listedPaths}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`
    : '';
  return `- ${location}${error.message} (${error.summary}${excerpt}).${others}`;
}

function listRequestLines(errors: readonly ReplyError[], replyText: string): string[] {
  const [firstError] = errors;
  if (firstError?.code === 'no_json' || firstError?.code === 'prompt_pasted') {
    return ['It needs the whole week as JSON in this schema:', REPLY_SCHEMA_TEXT];
  }
  const isCutOff = firstError?.message === SCAN_ERRORS.interrupted.message;
  const tail = isCutOff ? findTail(replyText, firstError.line ?? 0) : '';
  if (tail !== '') {
    return [
      'It was cut off. It ends with:',
      tail,
      'Repeat that ending exactly, then carry on to the end of the JSON. Do not start again.',
    ];
  }
  const groups = groupErrorsByRule(errors).slice(0, MAXIMUM_RULE_COUNT);
  return ['Please fix this:', ...groups.map(describeGroup), RESEND_REQUEST];
}

/** Returns a follow-up for the same chat that asks the assistant to correct `errors`. */
export function buildFixRequest(errors: readonly ReplyError[], replyText: string): string {
  const lines = listRequestLines(errors, replyText);
  return [FIX_REQUEST_OPENING, ...lines, FIX_REQUEST_CLOSING].join('\n');
}
