import { z } from 'zod';

export const REMINDER_KINDS = ['meal', 'weighIn', 'workout'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(REMINDER_KINDS),
  /** Local time as `HH:mm`. */
  time: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
