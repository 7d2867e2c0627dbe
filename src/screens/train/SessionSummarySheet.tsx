import { ArtworkScene } from '../../components/Artwork';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { formatOutcome } from '../../domain/training/formatTraining';
import { countWeeksToDeload } from '../../domain/training/programs';
import type { SessionLog } from '../../domain/training/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLoadChanges } from '../../store/training/selectors';
import { reopenSession } from '../../store/training/thunks';
import { LoadChangeBadge } from './LoadChangeBadge';
import { SessionStats } from './SessionStats';

export function SessionSummarySheet({ log, onClose }: { log: SessionLog; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const changes = useAppSelector(state => selectLoadChanges(state, log));

  function undoFinish() {
    onClose();
    dispatch(reopenSession(log.id));
  }

  const footer = (
    <>
      <Button variant="secondary" icon="arrow-undo" label="Undo" onPress={undoFinish} />
      <Button fill label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={`${log.name} complete`} onClose={onClose} footer={footer}>
      <ArtworkScene names={['sports-medal', 'party-popper', 'sparkles']} height={96} />
      <SessionStats session={log} />
      {log.isDeload ? (
        <Banner
          tone="brand"
          icon="leaf"
          title="Your loads stay as they are"
          message="A deload is for recovery. The weights climb again in the next block."
        />
      ) : (
        <>
          <SectionHeader title="Next time" />
          <ListCard>
            {changes.map(change => (
              <ListRow
                key={change.exercise.exerciseId}
                title={change.exercise.name}
                subtitle={formatOutcome(change)}
                trailing={<LoadChangeBadge change={change} />}
              />
            ))}
          </ListCard>
        </>
      )}
      {countWeeksToDeload(log.position.week) === 1 && (
        <Banner
          tone="neutral"
          title="Next week is a deload"
          message="After it, these loads come back adjusted to the new block’s reps."
        />
      )}
    </Sheet>
  );
}
