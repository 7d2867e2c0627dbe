import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { formatSeconds } from '../../domain/training/formatTraining';
import { useServices } from '../../hooks/useServices';
import type { Clock } from '../../services/types';

const POLL_INTERVAL_MILLISECONDS = 250;
const EXTENSION_SECONDS = 30;

function countRemainingSeconds(endTime: number, clock: Clock): number {
  return Math.ceil((endTime - clock.getNow().getTime()) / 1000);
}

interface RestTimerProps {
  /** In epoch milliseconds, so the countdown stays correct while the app is suspended. */
  endTime: number;
  /** Restarts the timer. 0 stops it. */
  onChange: (restSeconds: number) => void;
}

export function RestTimer({ endTime, onChange }: RestTimerProps) {
  const { clock, haptics } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(countRemainingSeconds(endTime, clock));

  useEffect(() => {
    function updateCountdown() {
      const secondCount = countRemainingSeconds(endTime, clock);
      if (secondCount > 0) {
        setRemainingSeconds(secondCount);
        return;
      }
      haptics.play('success');
      AccessibilityInfo.announceForAccessibility('Rest is over');
      onChange(0);
    }
    updateCountdown();
    const interval = setInterval(updateCountdown, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(interval);
  }, [clock, endTime, haptics, onChange]);

  return (
    <Row fill wrap justify="space-between" gap={SPACING.tiny}>
      <Column accessible role="timer" style={styles.countdown}>
        <AppText variant="caption" color="secondaryText">
          Rest
        </AppText>
        <AppText variant="heading">{formatSeconds(remainingSeconds)}</AppText>
      </Column>
      <Button
        variant="text"
        label={`+${EXTENSION_SECONDS} s`}
        aria-label={`Rest ${EXTENSION_SECONDS} seconds longer`}
        onPress={() => onChange(remainingSeconds + EXTENSION_SECONDS)}
      />
      <Button variant="text" label="Skip rest" onPress={() => onChange(0)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: { minWidth: 56 },
});
