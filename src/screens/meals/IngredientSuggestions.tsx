import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { ChipRow } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { toImageName } from '../../constants/images';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { suggestIngredients } from '../../domain/meals/ingredientLookup';
import { createThemedStyles } from '../../hooks/useTheme';

interface IngredientSuggestionsProps {
  query: string;
  onSelect: (name: string) => void;
}

/** One row, so that it fits between the focused field and the keyboard. */
export function IngredientSuggestions({ query, onSelect }: IngredientSuggestionsProps) {
  const styles = useStyles();
  const suggestions = suggestIngredients(query);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(({ id, name, image }) => (
        <Touchable key={id} aria-label={name} onPress={() => onSelect(name)} style={styles.chip}>
          <Artwork name={toImageName(image)} size={24} />
          <AppText variant="smallLabel" color="brand">
            {name}
          </AppText>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.betweenCards,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
}));
