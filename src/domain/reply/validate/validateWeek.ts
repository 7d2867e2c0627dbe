import type { z } from 'zod';
import { getPriceLimit } from '../../common/money';
import { UnreadableValue } from '../normalize/context';
import type { WeekDraft } from '../normalize/normalizeWeek';
import { PLACEHOLDER_RULE } from '../textErrors';
import type { ImportedWeek, ReplyError } from '../types';
import { formatPath, resolvePath } from './draftPaths';
import { IssueSummarizer, shortenText } from './summarizeIssue';
import { getWeekSchema } from './weekSchema';

function describeIssue(
  issue: z.core.$ZodIssue,
  draft: WeekDraft,
  summarizer: IssueSummarizer,
): ReplyError {
  const { path, value } = resolvePath(draft, issue.path);
  const isUnreadable = value instanceof UnreadableValue;
  if (isUnreadable && value.rule === PLACEHOLDER_RULE) {
    return {
      code: 'placeholder',
      summary: `${summarizer.getSubject(path)} isn’t written out in full`,
      message: PLACEHOLDER_RULE,
      path: formatPath(path),
      excerpt: shortenText(String(value.source)),
    };
  }
  const key = path.at(-1);
  const fieldName = typeof key === 'string' ? key : `each entry of ${String(path.at(-2))}`;
  const schemaRule = value === undefined ? 'is required' : issue.message;
  return {
    code: 'schema',
    summary: summarizer.summarize(
      path,
      isUnreadable ? value.source : value,
      issue.code === 'too_small',
    ),
    message: `${fieldName} ${isUnreadable ? value.rule : schemaRule}`,
    path: formatPath(path),
  };
}

/** Checks `draft` against the schema. Errors about the whole week come first, one for each path. */
export function validateWeek(
  draft: WeekDraft,
  currency: string,
): { ok: true; week: ImportedWeek } | { ok: false; errors: ReplyError[] } {
  const result = getWeekSchema(getPriceLimit(currency)).safeParse(draft);
  if (result.success) {
    return { ok: true, week: result.data };
  }
  const summarizer = new IssueSummarizer(draft, currency);
  const { issues } = result.error;
  const orderedIssues = [
    ...issues.filter(issue => issue.path.length === 1),
    ...issues.filter(issue => issue.path.length > 1),
  ];
  const errorsByPath = new Map<string | undefined, ReplyError>();
  for (const issue of orderedIssues) {
    const error = describeIssue(issue, draft, summarizer);
    errorsByPath.set(error.path, errorsByPath.get(error.path) ?? error);
  }
  return { ok: false, errors: [...errorsByPath.values()] };
}
