import type { LocalDate } from '../src/domain/common/dates';
import type { RootState } from '../src/store/rootReducer';

/** The `sampleStates` export of each file in dev/states: builders by the name in `?state=`. */
export type SampleStates = Record<string, (today: LocalDate) => RootState>;
