import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { describePhaseDates, describePhaseWeights } from '../../domain/route/describePhase';
import type { Phase } from '../../domain/route/types';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { PHASE_APPEARANCE } from './phaseAppearance';

const MARKER_SIZE = 28;

interface PhaseRowProps {
  phase: Phase;
  /** True for the active phase, or for the planned cut that awaits the user's answer. */
  isCurrent: boolean;
  today: LocalDate;
}

function PhaseStatus({ phase, isCurrent }: Omit<PhaseRowProps, 'today'>) {
  if (!isCurrent) {
    return (
      <AppText variant="caption" color="secondaryText">
        {phase.status === 'done' ? 'Done' : 'Planned'}
      </AppText>
    );
  }
  return phase.status === 'active' ? <Badge label="Now" /> : <Badge tone="warning" label="Due" />;
}

export function PhaseRow({ phase, isCurrent, today }: PhaseRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { label, icon } = PHASE_APPEARANCE[phase.type];
  const isDone = phase.status === 'done';
  const isTextLarge = useIsTextLarge();
  const status = <PhaseStatus phase={phase} isCurrent={isCurrent} />;
  return (
    <Row accessible gap={10}>
      <View style={[styles.marker, !isDone && { backgroundColor: colors[phase.type] }]}>
        <Icon
          name={isDone ? 'checkmark' : icon}
          size={15}
          color={isDone ? 'secondaryText' : 'kcalContrastText'}
        />
      </View>
      <Column fill>
        <AppText color="secondaryText">
          <AppText variant="label">{label}</AppText> {describePhaseWeights(phase)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {describePhaseDates(phase, today)}
        </AppText>
        {isTextLarge && <Row>{status}</Row>}
      </Column>
      {!isTextLarge && status}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBorder,
  },
}));
