import type { ComponentType } from 'react';
import { ArtworkScene } from '../../components/Artwork';
import { AgeField, StoreFields } from '../../components/profile/ProfileFields';
import {
  ACTIVITY_OPTIONS,
  SEX_OPTIONS,
  TRAINING_DAYS_OPTIONS,
} from '../../components/profile/profileOptions';
import type { ProfileFormProps } from '../../components/profile/useProfileForm';
import { WeekdaysField } from '../../components/profile/WeekdaysField';
import { RADIUS } from '../../constants/layout';
import type { ProfileField } from '../../domain/profile/profileForm';
import { HEIGHT_RULE, WEIGHT_RULE } from '../../domain/route/limits';
import { GoalQuestion } from './GoalQuestion';
import { OptionGroup } from './OptionGroup';
import { RulerField } from './RulerField';

function AboutQuestion({ form }: ProfileFormProps) {
  return (
    <>
      <OptionGroup
        label="Sex"
        options={SEX_OPTIONS}
        value={form.values.sex}
        error={form.getError('sex')}
        onChange={sex => form.updateValues({ sex })}
      />
      <AgeField form={form} />
    </>
  );
}

function BodyQuestion({ form }: ProfileFormProps) {
  return (
    <>
      <RulerField label="Height" rule={HEIGHT_RULE} {...form.getTextFieldProps('heightCm')} />
      <RulerField label="Weight" rule={WEIGHT_RULE} {...form.getTextFieldProps('weightKg')} />
    </>
  );
}

function ActivityQuestion({ form }: ProfileFormProps) {
  return (
    <OptionGroup
      label="Activity"
      options={ACTIVITY_OPTIONS}
      value={form.values.activity}
      error={form.getError('activity')}
      onChange={activity => form.updateValues({ activity })}
    />
  );
}

function TrainingQuestion({ form }: ProfileFormProps) {
  return (
    <>
      <OptionGroup
        label="Training days a week"
        options={TRAINING_DAYS_OPTIONS}
        value={form.values.trainingDays}
        error={form.getError('trainingDays')}
        onChange={form.setTrainingDays}
      />
      {form.values.trainingDays !== null && <WeekdaysField form={form} />}
    </>
  );
}

function StoreQuestion({ form }: ProfileFormProps) {
  return (
    <>
      <ArtworkScene
        names={['shopping-cart', 'bread', 'glass-of-milk']}
        height={140}
        borderRadius={RADIUS.card}
      />
      <StoreFields form={form} />
    </>
  );
}

interface QuestionStep {
  title: string;
  subtitle: string;
  /** Must be valid before the next step. */
  fields: readonly ProfileField[];
  Question: ComponentType<ProfileFormProps>;
}

export const QUESTION_STEPS: readonly QuestionStep[] = [
  {
    title: 'First, about you',
    subtitle: 'Your sex and age affect how much you burn.',
    fields: ['sex', 'age'],
    Question: AboutQuestion,
  },
  {
    title: 'Where are you now?',
    subtitle: 'Slide a ruler or tap a number to type.',
    fields: ['heightCm', 'weightKg'],
    Question: BodyQuestion,
  },
  {
    title: 'What’s your goal?',
    subtitle: 'You can change it whenever you like.',
    fields: ['goalWeightKg'],
    Question: GoalQuestion,
  },
  {
    title: 'How active are you?',
    subtitle: 'Count work, walking and training together.',
    fields: ['activity'],
    Question: ActivityQuestion,
  },
  {
    title: 'How often can you lift?',
    subtitle: 'This sets your 52-week programme.',
    fields: ['trainingDays', 'trainingWeekdays'],
    Question: TrainingQuestion,
  },
  {
    title: 'Where do you shop?',
    subtitle: 'Your list is sorted and priced for this store.',
    fields: ['storeName', 'currency'],
    Question: StoreQuestion,
  },
];

/** The questions and the closing route step. */
export const STEP_COUNT = QUESTION_STEPS.length + 1;
