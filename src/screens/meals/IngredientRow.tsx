import { memo, useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useShowToast } from '../../components/Toast';
import { SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import {
  MAXIMUM_NAME_LENGTH,
  isBlankIngredient,
  type IngredientInput,
} from '../../domain/meals/mealFormValues';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { IngredientSuggestions } from './IngredientSuggestions';
import type { MealForm } from './useMealForm';

const GRAMS_INPUT_WIDTH = 44;

interface IngredientRowProps extends Pick<MealForm, 'dispatch' | 'registerInput'> {
  row: IngredientInput;
  /** One-based. */
  rowNumber: number;
  error: string | undefined;
  /** Focuses the name when the row mounts. */
  autoFocus: boolean;
}

/** The name and the grams share one box, so that an error has the full width. */
export const IngredientRow = memo(function IngredientRowView(props: IngredientRowProps) {
  const { row, rowNumber, error, autoFocus, dispatch, registerInput } = props;
  const styles = useStyles();
  const colors = useColors();
  const showToast = useShowToast();
  const fontScale = useWindowDimensions().fontScale;
  const gramsInputRef = useRef<TextInput | null>(null);
  const [isSuggesting, setIsSuggesting] = useState(false);

  const changeRow = (changes: Partial<IngredientInput>) =>
    dispatch({ type: 'ingredientChanged', key: row.key, changes });

  function removeRow() {
    dispatch({ type: 'ingredientRemoved', key: row.key });
    if (!isBlankIngredient(row)) {
      const restoreRow = () => dispatch({ type: 'ingredientRestored', index: rowNumber - 1, row });
      showToast({ message: 'Ingredient removed', action: { label: 'Undo', onPress: restoreRow } });
    }
  }

  const gramsControls = (
    <>
      <View style={styles.divider} />
      <TextInput
        ref={input => {
          gramsInputRef.current = input;
          registerInput(`ingredientGrams.${row.key}`)(input);
        }}
        aria-label={`Grams of ingredient ${rowNumber}`}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={12}
        placeholder="–"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.brand}
        value={row.grams}
        onChangeText={grams => changeRow({ grams })}
        onFocus={() => setIsSuggesting(false)}
        style={[styles.gramsInput, { width: GRAMS_INPUT_WIDTH * fontScale }]}
      />
      <AppText aria-hidden color="secondaryText">
        g
      </AppText>
      <IconButton
        plain
        icon="close"
        color="secondaryText"
        label={`Remove ingredient ${rowNumber}`}
        onPress={removeRow}
        style={styles.removeButton}
      />
    </>
  );

  return (
    <Column gap={SPACING.small}>
      <TextField
        ref={registerInput(`ingredientName.${row.key}`)}
        isLabelHidden
        label={`Ingredient ${rowNumber}`}
        placeholder="Ingredient"
        autoFocus={autoFocus}
        maxLength={MAXIMUM_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="next"
        value={row.name}
        error={error}
        onChangeText={name => {
          changeRow({ name });
          setIsSuggesting(true);
        }}
        onSubmitEditing={() => gramsInputRef.current?.focus()}
        trailing={gramsControls}
      />
      {isSuggesting && (
        <IngredientSuggestions
          query={row.name}
          onSelect={name => {
            changeRow({ name });
            gramsInputRef.current?.focus();
          }}
        />
      )}
    </Column>
  );
});

const useStyles = createThemedStyles(colors => ({
  divider: { width: 1, height: 24, backgroundColor: colors.cardBorder },
  gramsInput: {
    alignSelf: 'stretch',
    padding: 0,
    textAlign: 'right',
    fontFamily: TEXT_STYLES.label.fontFamily,
    fontSize: TEXT_STYLES.label.fontSize,
    color: colors.primaryText,
  },
  removeButton: { marginLeft: -SPACING.small, marginRight: -SPACING.betweenCards },
}));
