import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { MACRO_FIELDS } from '../../components/MacroTiles';
import { Row } from '../../components/Stack';
import { NumberField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';
import { formatKcal, formatList } from '../../domain/common/formatNumber';
import { calculateFormMacros, getMacroInputs } from '../../domain/meals/mealFormMacros';
import { FormSection } from './FormSection';
import type { MealForm } from './useMealForm';

const FIELDS = [{ key: 'kcal', label: 'Calories' }, ...MACRO_FIELDS] as const;

/** Says where the figures come from and what they leave out. */
function MacroSourceBanner({ form: { values, dispatch } }: { form: MealForm }) {
  const { macros, uncountedNames } = calculateFormMacros(values.ingredients);
  const uncountedList = formatList(uncountedNames);

  if (values.typedMacros) {
    const exception = uncountedList ? ` without ${uncountedList}` : '';
    return (
      macros && (
        <Banner
          tone="neutral"
          title="Using your own figures"
          message={`The ingredients add up to ${formatKcal(macros.kcal)}${exception}.`}
          action={{
            label: 'Use ingredients',
            onPress: () => dispatch({ type: 'calculatedMacrosRestored' }),
          }}
        />
      )
    );
  }
  if (uncountedList) {
    return (
      <Banner
        tone="warning"
        title={`Not counted: ${uncountedList}`}
        message="Pick from the suggestions, or type the totals yourself."
      />
    );
  }
  return (
    macros && (
      <Banner
        tone="brand"
        title="Worked out from your ingredients"
        message="Type over a figure to use your own."
      />
    )
  );
}

export function NutritionSection({ form }: { form: MealForm }) {
  const { values, errors, dispatch, registerInput } = form;
  const macroInputs = getMacroInputs(values);
  return (
    <FormSection title="Nutrition" description="In one serving.">
      <Row wrap gap={SPACING.betweenCards} align="flex-start">
        {FIELDS.map(({ key, label }) => (
          <NumberField
            key={key}
            ref={registerInput(key)}
            label={label}
            unit={key === 'kcal' ? 'kcal' : 'g'}
            value={macroInputs[key]}
            error={errors[key]}
            onChangeText={text => dispatch({ type: 'macroTyped', macroKey: key, text })}
            containerStyle={styles.field}
          />
        ))}
      </Row>
      <MacroSourceBanner form={form} />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '40%' },
});
