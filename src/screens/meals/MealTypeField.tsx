import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ImageName } from '../../constants/images';
import { RADIUS, SPACING } from '../../constants/layout';
import { capitalizeText } from '../../domain/common/text';
import { MEAL_TYPES, type MealType } from '../../domain/meals/types';
import { createThemedStyles } from '../../hooks/useTheme';

const TYPE_IMAGES: Record<MealType, ImageName> = {
  breakfast: 'pancakes',
  lunch: 'sandwich',
  dinner: 'spaghetti',
  snack: 'cookie',
  shake: 'cup-with-straw',
};

interface MealTypeFieldProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

export function MealTypeField({ value, onChange }: MealTypeFieldProps) {
  const styles = useStyles();
  return (
    <Column gap={SPACING.tiny}>
      <AppText aria-hidden variant="smallLabel" color="secondaryText">
        Type
      </AppText>
      <Row wrap gap={6} role="radiogroup" aria-label="Type">
        {MEAL_TYPES.map(type => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.selectedTile]}
          >
            <Artwork name={TYPE_IMAGES[type]} size={30} />
            <AppText variant="caption" color={type === value ? 'brandContrastText' : 'primaryText'}>
              {capitalizeText(type)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  selectedTile: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
