import { toLocalDate } from '../src/domain/common/dates';
import type { Services } from '../src/services/types';
import { serializeState } from '../src/storage/serializeState';
import type { SampleStates } from './sampleStates';

const modules = import.meta.glob<SampleStates>('./states/*.ts', {
  eager: true,
  import: 'sampleStates',
});
const sampleStates: SampleStates = Object.assign({}, ...Object.values(modules));

/** Replaces the stored data with the sample state called `stateName`. */
export async function storeSampleState(stateName: string, { clock, storage }: Services) {
  const buildState = sampleStates[stateName];
  if (!buildState) {
    throw new Error(
      `Unknown state "${stateName}". Expected one of: ${Object.keys(sampleStates).join(', ')}`,
    );
  }
  const state = buildState(toLocalDate(clock.getNow()));
  await storage.clear();
  await storage.setMany(serializeState(state));
}
