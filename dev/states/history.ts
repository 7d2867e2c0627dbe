import { buildHistory } from '../../test/buildHistory';
import type { SampleStates } from '../sampleStates';

export const sampleStates: SampleStates = {
  'one-week': today => buildHistory(1, today),
  'one-year': today => buildHistory(52, today),
  'ten-years': today => buildHistory(520, today),
};
