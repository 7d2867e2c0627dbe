import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { formatSetProgress } from '../../domain/training/formatTraining';
import { countDoneSets, countSets, hasDoneSets } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { endSession } from '../../store/training/thunks';
import { ExerciseList } from './ExerciseList';
import { SessionNotices } from './SessionNotices';
import { WeekCard } from './WeekCard';

interface SessionLoggerProps {
  session: Session;
  onRest: (restSeconds: number) => void;
  onFinished: (sessionId: string) => void;
}

export function SessionLogger({ session, onRest, onFinished }: SessionLoggerProps) {
  const dispatch = useAppDispatch();
  return (
    <>
      <WeekCard title={session.name} week={session.position.week}>
        <Row gap={SPACING.betweenCards}>
          <Column fill>
            <ProgressBar
              label="Sets done"
              value={countDoneSets(session.exercises)}
              maximum={countSets(session.exercises)}
              height={6}
            />
          </Column>
          <AppText variant="smallLabel" color="summaryText">
            {formatSetProgress(session)}
          </AppText>
        </Row>
      </WeekCard>
      <SessionNotices session={session} />
      <ExerciseList session={session} onRest={onRest} />
      {hasDoneSets(session) ? (
        <Button
          icon="checkmark"
          label="Finish session"
          onPress={() => onFinished(dispatch(endSession()))}
        />
      ) : (
        <Button
          variant="secondary"
          icon="play-skip-forward-outline"
          label="Skip this session"
          onPress={() => dispatch(endSession())}
        />
      )}
    </>
  );
}
