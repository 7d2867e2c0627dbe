import { DAYS_PER_WEEK } from '../../common/dates';
import { MAXIMUM_NESTING_DEPTH } from '../limits';
import type { NoticeList } from '../notices';
import { ScanFailure } from '../syntax/scanFailure';
import { findCandidates, getEndIndex, rejectEarlyClose, type Candidate } from './findCandidates';
import { findWeekRecord, isWeekSummary, pickSections, type WeekRecord } from './findWeekRecord';

type WeekSelection =
  | { kind: 'complete'; week: WeekRecord; needsRepair: boolean; weekCount: number }
  | { kind: 'failed'; failure: ScanFailure; startIndex: number }
  | { kind: 'absent'; hasTemplate: boolean };

type CompleteSelection = Extract<WeekSelection, { kind: 'complete' }>;

/** No valid week is this short, but a schema or an example is. */
const MAXIMUM_TEMPLATE_LENGTH = 1500;
const TEMPLATE_VALUE = /YYYY-MM-DD|breakfast['"]? ?\| ?['"]?lunch|: ?["“']?string\b(?! \w)/;
const WEEK_KEY = /(?:week.?start|days|shopping|prep)["”'’]? ?:/i;
const MEALS_KEY = /meals["”'’]? ?:/i;
const FIGURE = /(?:kcal|calories|price)["”'’]? ?: ?\D{0,2}\d/i;
/** The scanner starts at a key, so it would miss brackets that contain none. */
const DEEP_NESTING = new RegExp(`[[{]{${MAXIMUM_NESTING_DEPTH + 1}}`);
const EMPTY_FENCE_AT_END = /```json\s{0,9}$/i;

function isTemplate(source: string): boolean {
  return source.length < MAXIMUM_TEMPLATE_LENGTH && TEMPLATE_VALUE.test(source);
}

/** Tests whether a broken object is an attempt at a week, as opposed to a fragment or an example. */
function isFailedWeek(
  text: string,
  startIndex: number,
  failure: ScanFailure,
  previous: WeekSelection,
): boolean {
  const hasWeekKey = WEEK_KEY.test(text.slice(startIndex, failure.index));
  if (previous.kind === 'failed') {
    return hasWeekKey;
  }
  if (failure.kind === 'interrupted' || failure.kind === 'too_deep') {
    return true;
  }
  const remainingText = text.slice(startIndex);
  const hasWeekShape = hasWeekKey || MEALS_KEY.test(remainingText);
  // After a complete week, an outline such as `{"days": [...]}` only describes it.
  return hasWeekShape && (previous.kind === 'absent' || FIGURE.test(remainingText));
}

/** Tests whether `later` holds only the last days of a week that `earlier` began. */
function continuesDays(earlier: WeekRecord, later: WeekRecord): boolean {
  return (
    later.weekStart === undefined &&
    earlier.shopping === undefined &&
    Array.isArray(earlier.days) &&
    Array.isArray(later.days) &&
    earlier.days.length + later.days.length === DAYS_PER_WEEK
  );
}

/** Adds an object that follows a complete one: a new week, or more sections of the same week. */
function addLaterObject(
  previous: CompleteSelection,
  later: WeekRecord,
  needsRepair: boolean,
  notices: NoticeList,
): CompleteSelection {
  const { week } = previous;
  if (continuesDays(week, later)) {
    notices.add('joined');
    return { ...previous, week: { ...week, ...later, days: [week.days, later.days].flat() } };
  }
  if (later.days !== undefined && week.days !== undefined) {
    return { ...previous, week: later, needsRepair, weekCount: previous.weekCount + 1 };
  }
  for (const section of ['shopping', 'prep'] as const) {
    if (later[section] !== undefined) {
      notices.add(week[section] === undefined ? 'joined' : 'ignoredSection');
    }
  }
  return { ...previous, week: { ...later, ...week } };
}

function applyCandidate(
  text: string,
  previous: WeekSelection,
  { startIndex, outcome, needsRepair }: Candidate,
  notices: NoticeList,
): WeekSelection {
  if (isTemplate(text.slice(startIndex, getEndIndex(outcome)))) {
    return previous.kind === 'absent' ? { kind: 'absent', hasTemplate: true } : previous;
  }
  if (outcome instanceof ScanFailure) {
    return isFailedWeek(text, startIndex, outcome, previous)
      ? { kind: 'failed', failure: outcome, startIndex }
      : previous;
  }
  const week = findWeekRecord(outcome.value);
  if (week && previous.kind !== 'absent' && isWeekSummary(week)) {
    return previous;
  }
  const sections = week ?? pickSections(outcome.value);
  const isWeek = week !== null || sections.weekStart !== undefined;
  const checkedOutcome = isWeek ? rejectEarlyClose(text, outcome) : outcome;
  if (checkedOutcome instanceof ScanFailure) {
    return { kind: 'failed', failure: checkedOutcome, startIndex };
  }
  if (previous.kind === 'complete') {
    return addLaterObject(previous, sections, needsRepair, notices);
  }
  const isWeekWithoutDays = previous.kind === 'absent' && sections.shopping !== undefined;
  return week || isWeekWithoutDays
    ? { kind: 'complete', week: sections, needsRepair, weekCount: 1 }
    : previous;
}

/** Selects the last attempt at a week in `text`, whether it is complete or not. */
export function selectWeek(text: string, notices: NoticeList): WeekSelection {
  const deepIndex = text.includes('[[[') || text.includes('{{{') ? text.search(DEEP_NESTING) : -1;
  if (deepIndex >= 0) {
    return { kind: 'failed', failure: new ScanFailure('too_deep', deepIndex), startIndex: 0 };
  }
  const { candidates, isExhaustive } = findCandidates(text);
  const selection = candidates.reduce<WeekSelection>(
    (previous, candidate) => applyCandidate(text, previous, candidate, notices),
    { kind: 'absent', hasTemplate: false },
  );
  if (selection.kind === 'failed') {
    return selection;
  }
  if (!isExhaustive) {
    const startIndex = candidates.at(-1)?.startIndex ?? 0;
    return { kind: 'failed', failure: new ScanFailure('syntax', startIndex), startIndex };
  }
  if (EMPTY_FENCE_AT_END.test(text.slice(-20))) {
    const failure = new ScanFailure('interrupted', text.length);
    return { kind: 'failed', failure, startIndex: text.length };
  }
  return selection;
}
