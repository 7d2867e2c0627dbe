import { createSlice } from '@reduxjs/toolkit';
import type { WeighIn } from '../../domain/route/types';

/** Keyed by `YYYY`, each year in date order. */
export type WeighInsState = Record<string, WeighIn[]>;

const initialState: WeighInsState = {};

export const weighInsSlice = createSlice({ name: 'weighIns', initialState, reducers: {} });
