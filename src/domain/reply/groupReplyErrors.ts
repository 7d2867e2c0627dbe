import { sumBy } from '../common/numbers';
import type { ReplyError } from './types';

const MAXIMUM_GROUP_COUNT = 5;

export interface ReplyErrorGroup {
  /** The first error that breaks this rule. */
  error: ReplyError;
  /** The paths of the other errors that break it. */
  otherPaths: string[];
}

interface GroupedReplyErrors {
  groups: ReplyErrorGroup[];
  /** The number of errors in the groups that were left out. */
  hiddenErrorCount: number;
}

export function groupErrorsByRule(errors: readonly ReplyError[]): ReplyErrorGroup[] {
  const groupsByRule = new Map<string, ReplyErrorGroup>();
  for (const error of errors) {
    const group = groupsByRule.get(error.message);
    if (group) {
      group.otherPaths.push(error.path ?? '');
    } else {
      groupsByRule.set(error.message, { error, otherPaths: [] });
    }
  }
  return [...groupsByRule.values()];
}

/** Lists a few errors one by one. A longer list is grouped by rule and capped. */
export function groupReplyErrors(errors: readonly ReplyError[]): GroupedReplyErrors {
  const groups =
    errors.length > MAXIMUM_GROUP_COUNT
      ? groupErrorsByRule(errors)
      : errors.map(error => ({ error, otherPaths: [] }));
  return {
    groups: groups.slice(0, MAXIMUM_GROUP_COUNT),
    hiddenErrorCount: sumBy(
      groups.slice(MAXIMUM_GROUP_COUNT),
      group => group.otherPaths.length + 1,
    ),
  };
}
