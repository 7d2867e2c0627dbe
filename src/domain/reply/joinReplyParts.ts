import { removeReasoning } from './extract/removeAsides';
import { parseReply } from './parseReply';
import type { ReplyOptions } from './types';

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

/**
 * Returns the paste box's next text. `pasted` replaces `current`, unless it is the rest of a reply
 * that was cut off: it is not a week by itself, and the two together are.
 */
export function mergePastedReply(current: string, pasted: string, options: ReplyOptions): string {
  if (current.trim() === '' || parseReply(pasted, options).ok || parseReply(current, options).ok) {
    return pasted;
  }
  const joinedText = joinReplyParts(current, pasted);
  return parseReply(joinedText, options).ok ? joinedText : pasted;
}
