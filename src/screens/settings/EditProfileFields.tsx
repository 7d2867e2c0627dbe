import { PickerField } from '../../components/PickerField';
import { AgeField, StoreFields } from '../../components/profile/ProfileFields';
import {
  ACTIVITY_OPTIONS,
  SEX_OPTIONS,
  TRAINING_DAYS_OPTIONS,
} from '../../components/profile/profileOptions';
import type { ProfileFormProps } from '../../components/profile/useProfileForm';
import { WeekdaysField } from '../../components/profile/WeekdaysField';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { NumberField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';
import { formatNumber } from '../../domain/common/formatNumber';
import type { Profile } from '../../domain/profile/types';

interface EditProfileFieldsProps extends ProfileFormProps {
  savedProfile: Profile;
  weightKg: number;
}

export function EditProfileFields({ form, savedProfile, weightKg }: EditProfileFieldsProps) {
  return (
    <>
      <SectionHeader title="Your goal" />
      <NumberField
        label="Goal weight"
        unit="kg"
        hint={`You’re ${formatNumber(weightKg, 1)} kg now, going by your weigh-ins.`}
        {...form.getTextFieldProps('goalWeightKg')}
      />

      <SectionHeader title="About you" />
      <Row align="flex-start" gap={SPACING.betweenCards}>
        <Column fill>
          <AgeField form={form} />
        </Column>
        <Column fill>
          <NumberField label="Height" unit="cm" {...form.getTextFieldProps('heightCm')} />
        </Column>
      </Row>
      <PickerField
        label="Sex"
        options={SEX_OPTIONS}
        value={form.values.sex ?? savedProfile.sex}
        onChange={sex => form.updateValues({ sex })}
      />
      <PickerField
        label="Activity"
        hint={ACTIVITY_OPTIONS.find(option => option.value === form.values.activity)?.description}
        options={ACTIVITY_OPTIONS}
        value={form.values.activity ?? savedProfile.activity}
        onChange={activity => form.updateValues({ activity })}
      />

      <SectionHeader title="Training" />
      <SegmentedControl
        label="Training days a week"
        options={TRAINING_DAYS_OPTIONS}
        value={form.values.trainingDays ?? savedProfile.trainingDays}
        onChange={form.setTrainingDays}
      />
      <WeekdaysField form={form} />

      <SectionHeader title="Shopping" />
      <StoreFields form={form} />
    </>
  );
}
