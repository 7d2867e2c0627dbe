import { sumBy } from '../common/numbers';
import type { PrepStep } from './types';

type TimedStep = Pick<PrepStep, 'text' | 'minutes'>;

const PARALLEL_PREFIX = /^\W*(meanwhile|while)\b/i;

/** Returns true if `step` runs alongside the step before it. The step at index 0 never does. */
export function isParallelStep(step: TimedStep, stepIndex: number): boolean {
  return stepIndex > 0 && PARALLEL_PREFIX.test(step.text);
}

/** A step and the parallel steps that follow it count as the longest of them. */
export function calculatePrepMinutes(steps: readonly TimedStep[]): number {
  const groups: number[][] = [];
  steps.forEach((step, stepIndex) => {
    if (isParallelStep(step, stepIndex)) {
      groups.at(-1)?.push(step.minutes);
    } else {
      groups.push([step.minutes]);
    }
  });
  return sumBy(groups, durations => Math.max(...durations));
}
