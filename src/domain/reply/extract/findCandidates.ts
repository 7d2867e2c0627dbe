import { parseJsonObject, parseStrictJson } from '../syntax/parseStrictJson';
import { ScanFailure } from '../syntax/scanFailure';
import { scanJson, type JsonDocument } from '../syntax/scanJson';

export interface Candidate {
  startIndex: number;
  outcome: JsonDocument | ScanFailure;
  /** True if it is complete but not valid JSON. */
  needsRepair: boolean;
}

/** Both bounds keep the total time linear, since a failed attempt may read to the end of the text. */
const MAXIMUM_STRICT_MISS_COUNT = 8;
const MAXIMUM_FAILURE_COUNT = 100;

/** A brace before a key, a comment or the end of a message. `{name, type}` in prose is none. */
const OBJECT_START = /\{\s*(?:["“”„'‘’#]|\/[/*]|[\w$]+ ?:|\w{0,20}(?:\n?$|\n?```))/y;
/** More entries after the last brace mean that a stray bracket closed the document early. */
const FURTHER_ENTRY = /\s*,\s*(?:["“'‘]\w+["”'’] ?:|\{\s*["“'‘]?\w+["”'’]? ?:)/y;

function findObjectStart(text: string, fromIndex: number): number {
  let index = text.indexOf('{', fromIndex);
  while (index >= 0) {
    OBJECT_START.lastIndex = index;
    if (OBJECT_START.test(text)) {
      break;
    }
    index = text.indexOf('{', index + 1);
  }
  return index;
}

export function rejectEarlyClose(
  text: string,
  outcome: JsonDocument | ScanFailure,
): JsonDocument | ScanFailure {
  if (outcome instanceof ScanFailure) {
    return outcome;
  }
  FURTHER_ENTRY.lastIndex = outcome.endIndex;
  return FURTHER_ENTRY.test(text) ? new ScanFailure('syntax', outcome.endIndex - 1) : outcome;
}

export function getEndIndex(outcome: JsonDocument | ScanFailure): number {
  return outcome instanceof ScanFailure ? outcome.index : outcome.endIndex;
}

/** Reads every outermost object in `text`, in order. Stops early if very many are broken. */
export function findCandidates(text: string): { candidates: Candidate[]; isExhaustive: boolean } {
  const candidates: Candidate[] = [];
  let strictMissCount = 0;
  let failureCount = 0;
  let startIndex = findObjectStart(text, 0);
  while (startIndex >= 0 && failureCount < MAXIMUM_FAILURE_COUNT) {
    const strictDocument =
      strictMissCount < MAXIMUM_STRICT_MISS_COUNT ? parseStrictJson(text, startIndex) : null;
    const outcome = strictDocument ?? scanJson(text, startIndex);
    strictMissCount += strictDocument ? 0 : 1;
    failureCount += outcome instanceof ScanFailure ? 1 : 0;
    const wasScanned = !strictDocument && !(outcome instanceof ScanFailure);
    const needsRepair =
      wasScanned && !parseJsonObject(text.slice(startIndex, getEndIndex(outcome)));
    candidates.push({ startIndex, outcome, needsRepair });
    startIndex = findObjectStart(text, Math.max(getEndIndex(outcome), startIndex + 1));
  }
  return { candidates, isExhaustive: startIndex < 0 };
}
