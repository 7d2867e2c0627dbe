import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { TabHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { formatProgramName } from '../../domain/training/formatTraining';
import { isYearFinished } from '../../domain/training/position';
import { PROGRAM_WEEK_COUNT } from '../../domain/training/programs';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPosition, selectTrainingDays } from '../../store/training/selectors';
import { ProgramSheet } from './ProgramSheet';

/** Extends the selector's 18-point line to a 44-point touch target without moving the title. */
const SELECTOR_OVERHANG = 13;

export const TrainHeader = memo(function TrainHeaderContent() {
  const position = useAppSelector(selectPosition);
  const programName = formatProgramName(useAppSelector(selectTrainingDays));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const progress = isYearFinished(position)
    ? `Year ${position.year} done`
    : `Week ${position.week} of ${PROGRAM_WEEK_COUNT}`;
  const selector = (
    <Touchable
      aria-label={`${programName}, change program`}
      onPress={() => setIsSheetOpen(true)}
      style={styles.selector}
    >
      <AppText variant="small" color="secondaryText" style={styles.programName}>
        {programName}
      </AppText>
      <Icon name="chevron-down" size={14} color="brand" />
    </Touchable>
  );
  return (
    <>
      <TabHeader title="Train" overline={selector} trailing={<Badge label={progress} />} />
      {isSheetOpen && <ProgramSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  selector: {
    zIndex: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SELECTOR_OVERHANG,
    marginVertical: -SELECTOR_OVERHANG,
  },
  programName: { flexShrink: 1 },
});
