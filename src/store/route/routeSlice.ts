import { createSlice } from '@reduxjs/toolkit';
import type { RouteState } from '../../domain/route/types';

const initialState: RouteState = { phases: [], targets: [] };

export const routeSlice = createSlice({ name: 'route', initialState, reducers: {} });
