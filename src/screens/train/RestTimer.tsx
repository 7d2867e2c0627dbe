import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { formatSeconds } from '../../domain/training/formatTraining';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Clock } from '../../services/types';

const POLL_INTERVAL_MILLISECONDS = 250;
const EXTENSION_SECONDS = 30;
/** Clears the tab bar's raised button. */
const BOTTOM_OFFSET = 30;

function countRemainingSeconds(endTime: number, clock: Clock): number {
  return Math.ceil((endTime - clock.getNow().getTime()) / 1000);
}

function TimerButton({ text, label, onPress }: { text: string; label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant="label" color="kcal" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface RestTimerProps {
  /** In epoch milliseconds, so the countdown stays correct while the app is suspended. */
  endTime: number;
  /** Restarts the timer. 0 stops it. */
  onChange: (restSeconds: number) => void;
}

export function RestTimer({ endTime, onChange }: RestTimerProps) {
  const styles = useStyles();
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
    <Row style={styles.timer}>
      <Icon name="timer-outline" color="kcal" />
      <AppText role="timer" variant="subheading" color="summaryText" maxFontSizeMultiplier={1.3}>
        Rest {formatSeconds(remainingSeconds)}
      </AppText>
      <TimerButton
        text={`+${EXTENSION_SECONDS} s`}
        label={`Rest ${EXTENSION_SECONDS} seconds longer`}
        onPress={() => onChange(remainingSeconds + EXTENSION_SECONDS)}
      />
      <TimerButton text="Skip" label="Skip rest" onPress={() => onChange(0)} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  timer: {
    position: 'absolute',
    bottom: BOTTOM_OFFSET,
    alignSelf: 'center',
    paddingLeft: SPACING.screenMargin,
    paddingRight: SPACING.betweenCards,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.summaryTile,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
