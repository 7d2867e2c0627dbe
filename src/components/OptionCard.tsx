import type { ImageName } from '../constants/images';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { CheckCircle } from './Checkbox';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  image?: ImageName;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, description, image, isSelected, onPress }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {image && <Artwork name={image} size={44} />}
      <Column fill>
        <AppText variant="button">{title}</AppText>
        {!!description && (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
      <CheckCircle isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.betweenCards,
    padding: SPACING.insideCard,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  selected: {
    padding: SPACING.insideCard - 1,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
