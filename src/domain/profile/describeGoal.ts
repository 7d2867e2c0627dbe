import { formatDate } from '../common/formatDate';
import { formatKg } from '../common/formatNumber';
import type { GoalInput } from '../route/limits';
import { getGoalDate } from '../route/phases';
import type { Phase } from '../route/types';

/** Returns the change of weight and the date on which `phases` reach it, as text for the user. */
export function describeGoal(
  goal: GoalInput,
  phases: readonly Phase[],
): { title: string; detail: string } {
  const changeKg = goal.goalWeightKg - goal.weightKg;
  const amount = formatKg(Math.abs(changeKg));
  if (phases.length === 1) {
    return { title: 'Stay where you are', detail: 'You’ll eat to hold your weight.' };
  }
  const detail = `At a steady pace, around ${formatDate(getGoalDate(phases), 'monthYear')}.`;
  if (changeKg === 0) {
    return { title: 'Same weight, leaner', detail };
  }
  return { title: `${changeKg > 0 ? 'Gain' : 'Lose'} ${amount}`, detail };
}
