import { createAction } from '@reduxjs/toolkit';
import type { Lifts, Position, SessionLog } from '../../domain/training/types';

// Both training slices handle these actions. `lifts` is the whole record after the change.

export const sessionLogged = createAction<{
  log: SessionLog;
  lifts: Lifts;
  nextPosition: Position;
}>('training/sessionLogged');

export const sessionCorrected = createAction<{ log: SessionLog; lifts: Lifts }>(
  'training/sessionCorrected',
);

export const sessionReopened = createAction<{ log: SessionLog; lifts: Lifts }>(
  'training/sessionReopened',
);
