import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import type { ImageName } from '../../constants/images';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';

/** `x` and `y` are offsets from the centre of the picture. */
const FOODS: readonly { name: ImageName; size: number; x: number; y: number; degrees: number }[] = [
  { name: 'avocado', size: 54, x: -112, y: -58, degrees: -16 },
  { name: 'pancakes', size: 62, x: 112, y: -52, degrees: 10 },
  { name: 'glass-of-milk', size: 50, x: -116, y: 50, degrees: -10 },
  { name: 'poultry-leg', size: 54, x: 112, y: 56, degrees: 12 },
  { name: 'peanuts', size: 34, x: -152, y: -4, degrees: 20 },
  { name: 'banana', size: 36, x: 152, y: 6, degrees: -12 },
];

export function WelcomeHero() {
  const styles = useStyles();
  return (
    <View style={[styles.centered, styles.hero]}>
      <View style={styles.outerHalo} />
      <View style={[styles.centered, styles.innerHalo]}>
        <Artwork name="curry-rice" size={128} />
      </View>
      {FOODS.map(({ name, size, x, y, degrees }) => (
        <View
          key={name}
          style={[
            styles.food,
            { transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }] },
          ]}
        >
          <Artwork name={name} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  hero: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.summary,
    backgroundColor: colors.brandTint,
  },
  outerHalo: {
    position: 'absolute',
    width: 258,
    height: 258,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.artworkHalo,
  },
  innerHalo: {
    width: 172,
    height: 172,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.artworkHalo,
  },
  food: { position: 'absolute' },
}));
