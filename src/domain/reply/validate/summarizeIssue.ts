import { listWeekDates } from '../../common/dates';
import { formatDate } from '../../common/formatDate';
import { formatCount, formatNumber } from '../../common/formatNumber';
import { formatMoney } from '../../common/money';
import { capitalizeText } from '../../common/text';
import type { WeekDraft } from '../normalize/normalizeWeek';
import { resolvePath, type DraftPath } from './draftPaths';

const MAXIMUM_QUOTE_LENGTH = 40;

/** For each field, its name in a sentence and the unit that follows its value. */
const FIELD_WORDS: Record<string, [noun: string, unit?: string]> = {
  days: ['days'],
  meals: ['meals'],
  shopping: ['shopping list'],
  prep: ['prep steps'],
  type: ['meal type'],
  servings: ['servings', 'servings'],
  kcal: ['calories', 'kcal'],
  proteinG: ['protein', 'g of protein'],
  carbsG: ['carbs', 'g of carbs'],
  fatG: ['fat', 'g of fat'],
  grams: ['weight', 'g'],
  qty: ['quantity'],
  minutes: ['time', 'minutes'],
};

export function shortenText(text: string): string {
  const line = text.slice(0, MAXIMUM_QUOTE_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAXIMUM_QUOTE_LENGTH ? `${line}…` : line;
}

/** Writes the plain sentence for each fault of one draft. */
export class IssueSummarizer {
  private readonly weekdayNames: string[];

  constructor(
    private readonly draft: WeekDraft,
    private readonly currency: string,
  ) {
    this.weekdayNames = listWeekDates(draft.weekStart).map(date => formatDate(date, 'weekday'));
  }

  /**
   * Returns the name of the entry at `path`, or `<noun> <position>` if it has none.
   * Quotation marks keep a plural name grammatical: `“Bananas” costs $900.00`.
   */
  private getEntryName(path: DraftPath, noun: string, isQuoted = false): string {
    const name = resolvePath(this.draft, [...path, 'name']).value;
    const isNamed = typeof name === 'string' && name !== '';
    if (!isNamed) {
      return `${noun} ${Number(path.at(-1)) + 1}`;
    }
    return isQuoted ? `“${shortenText(name)}”` : shortenText(name);
  }

  /** Names the innermost entry on `path`, as in `Tuesday’s Beef bolognese`. */
  getSubject(path: DraftPath): string {
    const [section, index, , mealIndex, list, entryIndex] = path;
    if (typeof index !== 'number') {
      return 'The reply';
    }
    if (section !== 'days') {
      const noun = section === 'prep' ? 'prep step' : 'shopping item';
      return capitalizeText(this.getEntryName(path.slice(0, 2), noun, true));
    }
    const day = this.weekdayNames[index] ?? `Day ${index + 1}`;
    if (mealIndex === undefined) {
      return day;
    }
    const meal = `${day}’s ${this.getEntryName(path.slice(0, 4), 'meal')}`;
    if (entryIndex === undefined) {
      return meal;
    }
    const entry = this.getEntryName(path.slice(0, 6), list === 'steps' ? 'step' : 'ingredient');
    return `${capitalizeText(entry)} in ${meal}`;
  }

  private describeNumber(field: string, value: number): string {
    if (field === 'price') {
      return `costs ${formatMoney(value, this.currency)}`;
    }
    const [noun, unit] = FIELD_WORDS[field] ?? [field];
    const amount = formatNumber(value, 2);
    return unit ? `has ${amount} ${unit}` : `has ${amount} for its ${noun}`;
  }

  summarize(path: DraftPath, value: unknown, isTooSmall: boolean): string {
    const subject = this.getSubject(path);
    const field = path.at(-1);
    if (typeof field !== 'string') {
      return `${subject} isn’t written in the expected form`;
    }
    const [noun] = FIELD_WORDS[field] ?? [field];
    const isEmptyList = Array.isArray(value) && value.length === 0;
    if (value === undefined || value === null || value === '' || isEmptyList) {
      return `${subject} has no ${noun}`;
    }
    if (Array.isArray(value) && (field === 'days' || field === 'meals')) {
      const count = formatCount(value.length, field.slice(0, -1));
      return `${subject} has ${isTooSmall ? 'only ' : ''}${count}`;
    }
    if (typeof value === 'number' && Number.isFinite(value)) {
      return `${subject} ${this.describeNumber(field, value)}`;
    }
    return typeof value === 'string'
      ? `${subject} has “${shortenText(value)}” for its ${noun}`
      : `${subject} doesn’t give its ${noun} in the expected form`;
  }
}
