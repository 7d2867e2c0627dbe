import { removeReasoning } from './extract/removeAsides';

/**
 * Returns both parts as one conversation, with the first one's open block closed. `parseReply`
 * then works out whether `rest` continues, overlaps or restarts `first`, which needs the schema.
 */
export function joinReplyParts(first: string, rest: string): string {
  if (removeReasoning(first) === null) {
    return `${first}\n</think>\n\n${rest}`;
  }
  const closingFence = first.trimEnd().endsWith('```') ? '' : '\n```';
  return `${first}${closingFence}\n\n${rest}`;
}
