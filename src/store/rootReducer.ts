import { combineSlices } from '@reduxjs/toolkit';
import { mealsSlice } from './meals/mealsSlice';
import { profileSlice } from './profile/profileSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { routeSlice } from './route/routeSlice';
import { todaySlice } from './today/todaySlice';
import { trainingHistorySlice } from './training/trainingHistorySlice';
import { trainingSlice } from './training/trainingSlice';
import { weekPlansSlice } from './weekPlans/weekPlansSlice';
import { weighInsSlice } from './weighIns/weighInsSlice';
import { wizardSlice } from './wizard/wizardSlice';

export const rootReducer = combineSlices(
  mealsSlice,
  profileSlice,
  remindersSlice,
  routeSlice,
  todaySlice,
  trainingHistorySlice,
  trainingSlice,
  weekPlansSlice,
  weighInsSlice,
  wizardSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
