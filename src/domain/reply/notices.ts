import type { ReplyNotice } from './types';

const MESSAGES = {
  joined: 'The reply came in parts, which were joined. Check that nothing is missing or doubled.',
  severalWeeks: 'The text held more than one week, so the last one was used.',
  ignoredSection: 'A separate shopping or prep list after the week was left out.',
  repaired: 'Small slips in the reply’s formatting were fixed.',
  citations: 'The assistant’s source markers were removed.',
  weekStart: 'The reply had no clear start date, so the one you chose was used.',
  dayOrder: 'The days were put in order from the start date.',
  extraMeals: 'Meals listed apart from the rest of their day were added to it.',
  mealType: 'Some meal types were renamed.',
  textNumber: 'Numbers written as text were read as plain numbers.',
  unit: 'Some amounts were converted to other units.',
  steps: 'Steps written as one text were split up.',
  aisle: 'Items without an aisle are listed under Other.',
  currency: 'The reply names another currency. Its prices were not converted.',
  totalLine: 'The reply’s own shopping total was left out, since Helpings adds it up.',
  noShopping: 'The reply’s shopping list is empty.',
  noPrep: 'The reply has no prep steps.',
} as const;

/** Collects at most one notice a topic, however often the topic occurs. */
export class NoticeList {
  private readonly messages = new Map<keyof typeof MESSAGES, string>();

  /** `example` completes the sentence `…, such as <example>.` */
  add(topic: keyof typeof MESSAGES, example?: string): void {
    if (!this.messages.has(topic)) {
      const message = MESSAGES[topic];
      this.messages.set(topic, example ? `${message.slice(0, -1)}, such as ${example}.` : message);
    }
  }

  toArray(): ReplyNotice[] {
    return Array.from(this.messages.values(), message => ({ message }));
  }
}
