import type { WeighInsByYear } from '../../domain/route/types';
import type { RootState } from '../rootReducer';

export const selectWeighIns = (state: RootState): WeighInsByYear => state.weighIns;
