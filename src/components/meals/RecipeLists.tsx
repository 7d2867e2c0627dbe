import { View } from 'react-native';
import { toImageName } from '../../constants/images';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { formatNumber } from '../../domain/common/formatNumber';
import { getIngredientArtwork } from '../../domain/meals/artwork';
import type { Ingredient } from '../../domain/meals/types';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Artwork } from '../Artwork';
import { ListCard } from '../Card';
import { Row } from '../Stack';

/** Below this amount a tenth of a gram is shown, as for spices. */
const SMALL_AMOUNT_GRAMS = 10;

function formatGrams(grams: number): string {
  return `${formatNumber(grams, grams < SMALL_AMOUNT_GRAMS ? 1 : 0)}\u00A0g`;
}

interface IngredientListProps {
  ingredients: readonly Ingredient[];
  servings: number;
}

export function IngredientList({ ingredients, servings }: IngredientListProps) {
  const styles = useStyles();
  return (
    <ListCard>
      {ingredients.map(({ name, grams }, index) => (
        <Row accessible key={index} gap={SPACING.betweenCards} style={styles.row}>
          <Artwork name={toImageName(getIngredientArtwork(name))} size={26} />
          <AppText style={styles.text}>{name}</AppText>
          {grams > 0 && <AppText variant="label">{formatGrams(grams * servings)}</AppText>}
        </Row>
      ))}
    </ListCard>
  );
}

export function StepList({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <ListCard>
      {steps.map((step, index) => (
        <Row
          accessible
          key={index}
          gap={SPACING.betweenCards}
          align="flex-start"
          style={styles.row}
        >
          <View style={styles.stepNumber}>
            <AppText variant="smallLabel" color="brand">
              {index + 1}
            </AppText>
          </View>
          <AppText style={[styles.text, styles.stepText]}>{step}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 10 },
  text: { flex: 1, minWidth: 0 },
  stepText: { paddingVertical: 2 },
  stepNumber: {
    minWidth: 26,
    padding: SPACING.tiny,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
}));
