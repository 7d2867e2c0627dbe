import { createSlice } from '@reduxjs/toolkit';
import type { Reminder } from '../../domain/reminders/types';

const initialState: Reminder[] = [];

export const remindersSlice = createSlice({ name: 'reminders', initialState, reducers: {} });
