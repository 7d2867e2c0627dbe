import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatKcal, formatMinutes, formatServings } from '../../domain/common/formatNumber';
import { capitalizeText } from '../../domain/common/text';
import { calculateKcalDensity } from '../../domain/meals/density';
import type { Recipe } from '../../domain/meals/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { MealPicture } from '../MealArtwork';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { Stepper } from '../Stepper';
import { IngredientList, StepList } from './RecipeLists';
import { RecipeMacros } from './RecipeMacros';

const PICTURE_HEIGHT = 216;
const MINIMUM_SERVINGS = 0.5;
const MAXIMUM_SERVINGS = 50;

interface RecipeViewProps {
  recipe: Recipe;
  initialServings: number;
  /** An icon button for the picture's top right corner. */
  pictureAction?: ReactNode;
  /** An icon button beside the name. */
  titleAction?: ReactNode;
  /** Shown after the recipe's own badges. */
  badges?: ReactNode;
  /** Shown between the badges and the macros. */
  children?: ReactNode;
}

/** The body of a recipe's `Screen`. It has its own back button, so the screen needs no header. */
export function RecipeView(props: RecipeViewProps) {
  const { recipe, initialServings, pictureAction, titleAction, badges, children } = props;
  const navigation = useNavigation();
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const servings = chosenServings ?? initialServings;
  const density = calculateKcalDensity(recipe);
  const hasIngredients = recipe.ingredients.length > 0;
  const hasSteps = recipe.steps.length > 0;

  return (
    <Column gap={SPACING.betweenCards}>
      <View>
        <MealPicture recipe={recipe} height={PICTURE_HEIGHT} borderRadius={RADIUS.summary} />
        <Row justify="space-between" style={styles.pictureActions}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          {pictureAction}
        </Row>
      </View>
      <Column gap={6}>
        <Row align="flex-start">
          <AppText role="heading" variant="heading" style={styles.name}>
            {recipe.name}
          </AppText>
          {titleAction}
        </Row>
        <Row wrap gap={6}>
          <Badge label={capitalizeText(recipe.type)} />
          {!!recipe.cookTimeMinutes && <Badge label={formatMinutes(recipe.cookTimeMinutes)} />}
          {density !== null && <Badge label={`${formatKcal(density)} per 100 g`} />}
          {badges}
        </Row>
      </Column>
      {children}
      <RecipeMacros macros={recipe} servings={servings} />
      {hasIngredients && (
        <>
          <Row wrap justify="space-between">
            <AppText role="heading" variant="subheading">
              Ingredients
            </AppText>
            <Stepper
              name="servings"
              value={servings}
              step={servings < 2 ? 0.5 : 1}
              minimum={Math.min(MINIMUM_SERVINGS, initialServings)}
              maximum={MAXIMUM_SERVINGS}
              formatValue={formatServings}
              onChange={setChosenServings}
            />
          </Row>
          <IngredientList ingredients={recipe.ingredients} servings={servings} />
        </>
      )}
      {hasSteps && (
        <>
          <SectionHeader title="Steps" />
          <StepList steps={recipe.steps} />
        </>
      )}
      {!(hasIngredients && hasSteps) && (
        <Banner
          tone="neutral"
          title={`No ${getMissingPartName(hasIngredients, hasSteps)} yet`}
          message="Edit this meal in Meals to add what’s missing."
        />
      )}
    </Column>
  );
}

function getMissingPartName(hasIngredients: boolean, hasSteps: boolean): string {
  if (hasIngredients) {
    return 'steps';
  }
  return hasSteps ? 'ingredients' : 'recipe';
}

const styles = StyleSheet.create({
  pictureActions: { position: 'absolute', top: 10, left: 10, right: 10 },
  name: { flex: 1, minWidth: 0, alignSelf: 'center' },
});
