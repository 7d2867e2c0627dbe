import { cleanReplyText } from './extract/cleanReplyText';
import { findWeekRecord, type WeekRecord } from './extract/findWeekRecord';
import { joinMessages } from './extract/joinMessages';
import { removeFixRequests, removeReasoning } from './extract/removeAsides';
import { selectWeek } from './extract/selectWeek';
import { MAXIMUM_REPLY_LENGTH } from './limits';
import { normalizeWeek } from './normalize/normalizeWeek';
import { NoticeList } from './notices';
import type { ScanFailure } from './syntax/scanFailure';
import {
  describeAbsentWeek,
  describeScanFailure,
  SCAN_ERRORS,
  TOO_LONG_ERROR,
  TOO_MANY_ENTRIES_ERROR,
  UNFINISHED_REASONING_ERROR,
} from './textErrors';
import type { ReplyError, ReplyOptions, ReplyResult } from './types';
import { shortenText } from './validate/summarizeIssue';
import { validateWeek } from './validate/validateWeek';

function createRefusal(error: ReplyError): ReplyResult {
  return { ok: false, errors: [error] };
}

function readWeek(record: WeekRecord, options: ReplyOptions, textNotices: NoticeList): ReplyResult {
  if (record.omissionNote) {
    return createRefusal({ ...SCAN_ERRORS.placeholder, excerpt: shortenText(record.omissionNote) });
  }
  const notices = new NoticeList();
  const draft = normalizeWeek(record, options, notices);
  if (!draft) {
    return createRefusal(TOO_MANY_ENTRIES_ERROR);
  }
  const result = validateWeek(draft, options.currency);
  return result.ok
    ? {
        ...result,
        hasNamedWeekdays: draft.hasNamedWeekdays,
        notices: [...textNotices.toArray(), ...notices.toArray()],
      }
    : result;
}

function readInterruptedWeek(
  text: string,
  startIndex: number,
  cut: ScanFailure,
  options: ReplyOptions,
  notices: NoticeList,
): ReplyResult {
  const { documents, failure } = joinMessages(text, startIndex, cut);
  notices.add('joined');
  const results = documents.map(({ value }) =>
    readWeek(findWeekRecord(value) ?? {}, options, notices),
  );
  // A later reading counts only if the ones before it took a repeated day for an overlap.
  const result = results.find(reading => reading.ok || reading.errors[0]?.path !== 'days');
  return result ?? results[0] ?? createRefusal(describeScanFailure(text, failure));
}

/** Reads an assistant's reply as a week, or refuses it with the causes. Never throws. */
export function parseReply(reply: string, options: ReplyOptions): ReplyResult {
  if (reply.length > MAXIMUM_REPLY_LENGTH) {
    return createRefusal(TOO_LONG_ERROR);
  }
  const cleanedReply = cleanReplyText(reply);
  const text = removeReasoning(removeFixRequests(cleanedReply.text));
  if (text === null) {
    return createRefusal(UNFINISHED_REASONING_ERROR);
  }

  const notices = new NoticeList();
  if (cleanedReply.hadCitations) {
    notices.add('citations');
  }
  const selection = selectWeek(text, notices);
  switch (selection.kind) {
    case 'absent':
      return createRefusal(describeAbsentWeek(cleanedReply.text, selection.hasTemplate));
    case 'failed':
      return selection.failure.kind === 'interrupted'
        ? readInterruptedWeek(text, selection.startIndex, selection.failure, options, notices)
        : createRefusal(describeScanFailure(text, selection.failure));
    case 'complete':
      if (selection.weekCount > 1) {
        notices.add('severalWeeks');
      }
      if (selection.needsRepair) {
        notices.add('repaired');
      }
      return readWeek(selection.week, options, notices);
  }
}
