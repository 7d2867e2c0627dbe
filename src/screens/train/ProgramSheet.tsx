import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import type { ImageName } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import type { TrainingDays } from '../../domain/profile/types';
import { formatProgramName } from '../../domain/training/formatTraining';
import { PROGRAMS } from '../../domain/training/programs';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectTrainingDays } from '../../store/training/selectors';
import { chooseProgram } from '../../store/training/thunks';

const PROGRAM_IMAGES: Record<TrainingDays, ImageName> = {
  3: 'person-lifting-weights',
  4: 'flexed-biceps',
  5: 'fire',
};

export function ProgramSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const currentDays = useAppSelector(selectTrainingDays);
  const [selectedDays, setSelectedDays] = useState(currentDays);
  const action = selectedDays === currentDays ? 'Keep' : 'Switch to';

  function saveProgram() {
    dispatch(chooseProgram(selectedDays));
    onClose();
  }

  return (
    <Sheet
      title="Your programme"
      onClose={onClose}
      footer={
        <Button fill label={`${action} ${PROGRAMS[selectedDays].name}`} onPress={saveProgram} />
      }
    >
      <Column role="radiogroup" aria-label="Program" gap={SPACING.small}>
        {Object.values(PROGRAMS).map(({ daysPerWeek, description }) => (
          <OptionCard
            key={daysPerWeek}
            image={PROGRAM_IMAGES[daysPerWeek]}
            title={formatProgramName(daysPerWeek)}
            description={description}
            isSelected={daysPerWeek === selectedDays}
            onPress={() => setSelectedDays(daysPerWeek)}
          />
        ))}
      </Column>
      <AppText variant="small" color="secondaryText">
        Switching keeps your week and your loads. It resets your training weekdays, which you can
        change in Settings.
      </AppText>
    </Sheet>
  );
}
