import { Banner } from '../../components/Banner';
import { formatDate } from '../../domain/common/formatDate';
import { DELOAD_LOAD_PCT, PROGRAMS } from '../../domain/training/programs';
import { hasDoneSets } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectLifts, selectTrainingDays } from '../../store/training/selectors';

export function SessionNotices({ session }: { session: Session }) {
  const today = useAppSelector(selectToday);
  const trainingDays = useAppSelector(selectTrainingDays);
  const isFirstSession = Object.keys(useAppSelector(selectLifts)).length === 0;
  return (
    <>
      {isFirstSession && !session.isDeload && (
        <Banner
          tone="brand"
          icon="sparkles"
          title="Your first session"
          message="Tick each set as you go. Hit every rep and the weight rises next time."
        />
      )}
      {session.isDeload && (
        <Banner
          tone="brand"
          icon="leaf"
          title="Deload week"
          message={`Fewer sets at ${DELOAD_LOAD_PCT}%, so you recover. It should feel easy, and your loads stay as they are.`}
        />
      )}
      {hasDoneSets(session) && session.date < today && (
        <Banner
          tone="warning"
          icon="time"
          title={`Started on ${formatDate(session.date)}`}
          message="Your sets are saved. Carry on, or finish to move to the next session."
        />
      )}
      {session.daysPerWeek !== trainingDays && (
        <Banner
          tone="neutral"
          title={`${PROGRAMS[trainingDays].name} starts after this session`}
          message="Finish this one first, so that your sets count."
        />
      )}
    </>
  );
}
