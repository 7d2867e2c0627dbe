import { findNextJsonLine } from '../syntax/messageBreaks';
import { ScanFailure } from '../syntax/scanFailure';
import { scanJson, type JsonDocument } from '../syntax/scanJson';
import { rejectEarlyClose } from './findCandidates';
import { findOverlaps } from './findOverlaps';

const MAXIMUM_OVERLAP_COUNT = 8;
const MAXIMUM_SCAN_COUNT = 24;
/** A fault this close to a join is attributed to the join. */
const JOIN_MARGIN = 80;

/** An overlap that cannot be a coincidence: it starts a token, or is at least a long word. */
const CERTAIN_OVERLAP = /^(?:[{["“'‘,]\W*\w|\w+["”]|[a-z]{5}|.{8})/i;
/** A short overlap with JSON's punctuation in it, which counts only if the parts need it. */
const PUNCTUATION_OVERLAP = /^(?=.*[{}[\],:"“'‘]).{1,7}$/;
/** The word or number in which a message stops, if it is too long to recur by chance. */
const PARTIAL_WORD = /[^\w.]([a-z]{3,4}|\d{2,})$|"([a-z]{2})$/i;

/** Marks a continuation when text follows at once. On its own it is a placeholder. */
const LEADING_ELLIPSIS = /^(?:\.\.\.|…)(?=[^\s\]},])/;

const KEY_END = /["”'’]\s?:|[{,]\s?\w+:/;

interface Join {
  head: string;
  /** The length of the start of the next message that repeats `head`. */
  repeatedLength: number;
}

interface Search {
  text: string;
  remainingScanCount: number;
  documents: JsonDocument[];
  failures: ScanFailure[];
}

/** Text without a key before the next code block is prose, whatever punctuation it has. */
function skipToNextFence(text: string, index: number): number {
  const fenceIndex = text.indexOf('\n```json', index);
  return fenceIndex >= 0 && !KEY_END.test(text.slice(index, fenceIndex)) ? fenceIndex : index;
}

/** Returns the index at which the next message's JSON starts, or -1. */
function findTailIndex(text: string, cutIndex: number): number {
  const lineIndex = findNextJsonLine(text, skipToNextFence(text, cutIndex));
  if (lineIndex < 0) {
    return -1;
  }
  // An opening fence is exact, even if the line after it is the middle of a sentence.
  const gap = text.slice(cutIndex, lineIndex);
  const fence = [...gap.matchAll(/```(\w*) *\n/g)].at(-1);
  const isOpening = fence && (fence[1] !== '' || fence.index > gap.indexOf('```'));
  const tailIndex = isOpening ? cutIndex + fence.index + fence[0].length : lineIndex;
  const ellipsis = LEADING_ELLIPSIS.exec(text.slice(tailIndex, tailIndex + 4))?.[0] ?? '';
  return tailIndex + ellipsis.length;
}

/** Lists the ways to attach `tail` to `head`, most probable first. */
function listJoins(head: string, tail: string, isInString: boolean): Join[] {
  const overlaps = findOverlaps(head, tail, MAXIMUM_OVERLAP_COUNT);
  const partialWord = PARTIAL_WORD.exec(head.slice(-JOIN_MARGIN))?.slice(1).join('');
  const isCertain = (overlap: string) => CERTAIN_OVERLAP.test(overlap) || overlap === partialWord;
  const listOverlapJoins = (isAccepted: (overlap: string) => boolean) =>
    overlaps
      .filter(overlap => isAccepted(overlap.replace(/\s+/g, '')))
      .map(overlap => ({ head: head.trimEnd(), repeatedLength: overlap.length }));
  // Outside a string the line break is tried first, as it may end a comment.
  const heads = isInString ? [head] : [`${head}\n`, head];
  return [
    ...listOverlapJoins(isCertain),
    ...heads.map(variant => ({ head: variant, repeatedLength: 0 })),
    ...listOverlapJoins(overlap => !isCertain(overlap) && PUNCTUATION_OVERLAP.test(overlap)),
  ];
}

/** Attaches the message after `cut` to `head`, and any messages after that one. */
function appendMessages(search: Search, head: string, cut: ScanFailure): void {
  const tailIndex = findTailIndex(search.text, cut.index);
  if (tailIndex < 0) {
    search.failures.push(cut);
    return;
  }
  const tail = search.text.slice(tailIndex);
  for (const join of listJoins(head, tail, cut.isInString)) {
    if (search.remainingScanCount === 0) {
      break;
    }
    search.remainingScanCount -= 1;
    const joinedText = join.head + tail.slice(join.repeatedLength);
    const outcome = rejectEarlyClose(joinedText, scanJson(joinedText, 0));
    if (!(outcome instanceof ScanFailure)) {
      search.documents.push(outcome);
      continue;
    }
    const addedLength = outcome.index - join.head.length;
    const pasteIndex = tailIndex + join.repeatedLength + addedLength;
    const failure = new ScanFailure(outcome.kind, pasteIndex, outcome.isInString);
    if (outcome.kind === 'interrupted' && addedLength > 0) {
      appendMessages(search, joinedText.slice(0, outcome.index), failure);
    } else if (addedLength > (outcome.kind === 'placeholder' ? 0 : JOIN_MARGIN)) {
      search.failures.push(failure);
    }
  }
  search.failures.push(new ScanFailure('mismatched_parts', tailIndex));
}

/**
 * Continues the object at `startIndex`, which stops at `cut`, with the messages after it. Returns
 * the complete readings, most probable first, and the failure to report if there is none. There can
 * be several because a repeated day looks like an overlap.
 */
export function joinMessages(
  text: string,
  startIndex: number,
  cut: ScanFailure,
): { documents: JsonDocument[]; failure: ScanFailure } {
  const search: Search = {
    text,
    remainingScanCount: MAXIMUM_SCAN_COUNT,
    documents: [],
    failures: [],
  };
  appendMessages(search, text.slice(startIndex, cut.index), cut);
  return { documents: search.documents, failure: search.failures[0] ?? cut };
}
