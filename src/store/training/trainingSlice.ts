import { createSlice } from '@reduxjs/toolkit';
import type { TrainingState } from '../../domain/training/types';

const initialState: TrainingState = { week: 1 };

export const trainingSlice = createSlice({ name: 'training', initialState, reducers: {} });
