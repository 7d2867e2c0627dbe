import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getReminder } from '../../domain/reminders/getReminder';
import type { Reminder } from '../../domain/reminders/types';
import type { RootState } from '../rootReducer';

type ReminderChange = Pick<Reminder, 'kind'> & Partial<Pick<Reminder, 'time' | 'enabled'>>;

const initialState: Reminder[] = [];

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderChanged: (reminders, { payload: change }: PayloadAction<ReminderChange>) => [
      ...reminders.filter(reminder => reminder.kind !== change.kind),
      { ...getReminder(reminders, change.kind), ...change },
    ],
  },
});

export const { reminderChanged } = remindersSlice.actions;

export const selectReminders = (state: RootState): Reminder[] => state.reminders;
