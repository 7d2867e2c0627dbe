import { nanoid } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import { applyCorrection } from '../../domain/route/applyCorrection';
import { reviewAfterWeighIn } from '../../domain/route/reviewRoute';
import type { WeighIn, WeighInsByYear } from '../../domain/route/types';
import {
  countWeighIns,
  findWeighIn,
  insertWeighIn,
  removeWeighIn,
} from '../../domain/weight/weighIns';
import type { AppThunk } from '../createAppStore';
import { applyRouteRule } from '../route/thunks';
import { selectWeighIns } from './selectors';
import { weighInsUpdated } from './weighInsSlice';

export type WeighInEntry = Omit<WeighIn, 'id'>;

function correctWeighIns(weighIns: WeighInsByYear): AppThunk {
  return (dispatch, getState) => {
    const previousWeighIns = selectWeighIns(getState());
    dispatch(weighInsUpdated(weighIns));
    dispatch(
      applyRouteRule((route, context) => applyCorrection(route, { ...context, previousWeighIns })),
    );
  };
}

/** Replaces the weigh-in of `originalDate` if there is one, and any other of `entry.date`. */
export function saveWeighIn(entry: WeighInEntry, originalDate = entry.date): AppThunk {
  return (dispatch, getState) => {
    const weighIns = selectWeighIns(getState());
    const original = findWeighIn(weighIns, originalDate);
    if (original) {
      const weighIn = { ...entry, id: original.id };
      dispatch(correctWeighIns(insertWeighIn(removeWeighIn(weighIns, originalDate), weighIn)));
    } else {
      dispatch(weighInsUpdated(insertWeighIn(weighIns, { ...entry, id: nanoid() })));
      dispatch(applyRouteRule(reviewAfterWeighIn));
    }
  };
}

/** Does nothing if the weigh-in of `date` is the only one. */
export function deleteWeighIn(date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    const weighIns = removeWeighIn(selectWeighIns(getState()), date);
    if (countWeighIns(weighIns) > 0) {
      dispatch(correctWeighIns(weighIns));
    }
  };
}
