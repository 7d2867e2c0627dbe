/**
 * Returns both parts as one conversation, with the first one's code block closed. `parseReply`
 * then works out whether `rest` continues, overlaps or restarts `first`, which needs the schema.
 */
export function joinReplyParts(first: string, rest: string): string {
  const isFenceClosed = /```\s*$/.test(first.slice(-20));
  return `${first}${isFenceClosed ? '' : '\n```'}\n\n${rest}`;
}
