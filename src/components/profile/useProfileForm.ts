import { useState } from 'react';
import {
  parseProfileForm,
  type ProfileField,
  type ProfileForm,
} from '../../domain/profile/profileForm';
import { DEFAULT_TRAINING_WEEKDAYS } from '../../domain/profile/trainingWeekdays';
import type { Profile, TrainingDays } from '../../domain/profile/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';

type TextFieldName = 'age' | 'heightCm' | 'weightKg' | 'goalWeightKg' | 'storeName';

/** Holds the form. A field's error is hidden until the field loses focus or is submitted. */
export function useProfileForm(initialValues: ProfileForm, savedProfile?: Profile) {
  const today = useAppSelector(selectToday);
  const [values, setValues] = useState(initialValues);
  const [touchedFields, setTouchedFields] = useState<readonly ProfileField[]>([]);
  const { errors, answers } = parseProfileForm(values, today, savedProfile);

  function updateValues(changes: Partial<ProfileForm>) {
    setValues(previous => ({ ...previous, ...changes }));
  }

  function setTrainingDays(trainingDays: TrainingDays) {
    if (trainingDays !== values.trainingDays) {
      updateValues({ trainingDays, trainingWeekdays: DEFAULT_TRAINING_WEEKDAYS[trainingDays] });
    }
  }

  /** Shows the errors of `fields` and returns true if there is none. */
  function validateFields(fields: readonly ProfileField[]): boolean {
    setTouchedFields(previous => [...new Set([...previous, ...fields])]);
    return fields.every(field => !errors[field]);
  }

  function getError(field: ProfileField): string | undefined {
    return touchedFields.includes(field) ? errors[field] : undefined;
  }

  function getTextFieldProps(field: TextFieldName) {
    return {
      value: values[field],
      error: getError(field),
      onChangeText: (text: string) => updateValues({ [field]: text }),
      onBlur: () => {
        validateFields([field]);
      },
    };
  }

  return {
    values,
    answers,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues,
    setTrainingDays,
    validateFields,
    getError,
    getTextFieldProps,
  };
}

export interface ProfileFormProps {
  form: ReturnType<typeof useProfileForm>;
}
