import { getField, isRecord } from '../records';
import { mapEntries, normalizeString, type NormalizeContext } from './context';

const STEP_BREAK = /\n|<br ?\/?>| (?=• )/i;
const STEP_NUMBER = /(?:^|\s)(?:step ?(\d{1,2})[.):]?|(\d{1,2})[.)])\s/gi;
const LIST_MARKER = /^\s*(?:[-*•]|step ?\d{1,2}[.):]|\d{1,2}[.)])\s+/i;

/** Splits `1. Stir. 2. Chill.` at consecutive numbers only, so `Set to 5. Wait.` stays whole. */
function splitAtStepNumbers(text: string): string[] {
  const steps: string[] = [];
  let stepIndex = 0;
  for (const marker of text.matchAll(STEP_NUMBER)) {
    const isNextNumber = Number(marker[1] ?? marker[2]) === steps.length + 1;
    if (isNextNumber && (steps.length > 0 || marker.index === 0)) {
      steps.push(text.slice(stepIndex, marker.index));
      stepIndex = marker.index + marker[0].length;
    }
  }
  return [...steps, text.slice(stepIndex)];
}

function splitSteps(text: string): string[] {
  const lines = text.trim().split(STEP_BREAK);
  const steps =
    lines.length > 1
      ? lines.map(line => line.replace(LIST_MARKER, ''))
      : splitAtStepNumbers(text.trim());
  return steps.filter(step => step.trim() !== '');
}

function normalizeStep(step: unknown): unknown {
  return normalizeString(isRecord(step) ? getField(step, 'text') : step);
}

function isNumbered(step: unknown, index: number): step is string {
  return typeof step === 'string' && step.startsWith(`${index + 1}. `);
}

export function normalizeSteps(value: unknown, context: NormalizeContext): unknown {
  if (typeof value === 'string') {
    const steps = splitSteps(value);
    if (steps.length > 1) {
      context.notices.add('steps');
    }
    return mapEntries(steps, context, normalizeStep);
  }
  if (!Array.isArray(value)) {
    return value ?? [];
  }
  // The app numbers the steps itself.
  const steps = value.every(isNumbered) ? value.map(step => step.replace(LIST_MARKER, '')) : value;
  return mapEntries(steps, context, normalizeStep).filter(step => step !== '');
}
