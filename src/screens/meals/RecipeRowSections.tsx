import { useState } from 'react';
import { Button } from '../../components/Button';
import { FormSection } from './FormSection';
import { IngredientRow } from './IngredientRow';
import { StepRow } from './StepRow';
import type { MealForm } from './useMealForm';

export function IngredientsSection({ form }: { form: MealForm }) {
  const { values, errors, dispatch, registerInput } = form;
  const [hasAddedRow, setHasAddedRow] = useState(false);

  function addRow() {
    setHasAddedRow(true);
    dispatch({ type: 'ingredientAdded' });
  }

  return (
    <FormSection
      title="Ingredients"
      description="Grams for one serving. Pick a suggestion and its nutrition is added for you."
    >
      {values.ingredients.map((row, index) => (
        <IngredientRow
          key={row.key}
          row={row}
          rowNumber={index + 1}
          error={errors[`ingredientName.${row.key}`] ?? errors[`ingredientGrams.${row.key}`]}
          autoFocus={hasAddedRow && row.name === ''}
          dispatch={dispatch}
          registerInput={registerInput}
        />
      ))}
      <Button compact variant="secondary" icon="add" label="Add ingredient" onPress={addRow} />
    </FormSection>
  );
}

export function StepsSection({ form: { values, dispatch } }: { form: MealForm }) {
  const [hasAddedRow, setHasAddedRow] = useState(false);

  function addRow() {
    setHasAddedRow(true);
    dispatch({ type: 'stepAdded' });
  }

  return (
    <FormSection title="Steps">
      {values.steps.map((row, index) => (
        <StepRow
          key={row.key}
          row={row}
          rowNumber={index + 1}
          autoFocus={hasAddedRow && row.text === ''}
          dispatch={dispatch}
        />
      ))}
      <Button compact variant="secondary" icon="add" label="Add step" onPress={addRow} />
    </FormSection>
  );
}
