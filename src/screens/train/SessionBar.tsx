import { AppText, BarTextScope } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { SetProgressBar } from '../../components/training/SetProgressBar';
import { SPACING } from '../../constants/layout';
import { formatSetProgress } from '../../domain/training/formatTraining';
import { countDoneSets, countSets } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';
import { createThemedStyles } from '../../hooks/useTheme';
import { RestTimer } from './RestTimer';

interface SessionBarProps {
  session: Session;
  restEndTime: number | null;
  onRest: (restSeconds: number) => void;
  onFinish: () => void;
}

/** Pinned above the tab bar. Unlike a screen's footer, it stays behind the keyboard. */
export function SessionBar({ session, restEndTime, onRest, onFinish }: SessionBarProps) {
  const styles = useStyles();
  const isComplete = countDoneSets(session.exercises) === countSets(session.exercises);
  return (
    <BarTextScope>
      <Row gap={SPACING.betweenCards} style={styles.bar}>
        {restEndTime === null ? (
          <Column fill gap={SPACING.tiny}>
            <AppText variant="smallLabel">{formatSetProgress(session)}</AppText>
            <SetProgressBar session={session} />
          </Column>
        ) : (
          <RestTimer endTime={restEndTime} onChange={onRest} />
        )}
        <Button
          compact
          variant={isComplete ? 'primary' : 'secondary'}
          label="Finish"
          aria-label="Finish session"
          onPress={onFinish}
        />
      </Row>
    </BarTextScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
    // Clears the tab bar's raised button.
    paddingBottom: SPACING.large,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
}));
