import { countDoneSets, countSets } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';
import { ProgressBar } from '../ProgressBar';

export function SetProgressBar({ session: { exercises } }: { session: Session }) {
  return (
    <ProgressBar
      label="Sets done"
      value={countDoneSets(exercises)}
      maximum={countSets(exercises)}
      color="brand"
      trackColor="cardBorder"
      height={6}
    />
  );
}
