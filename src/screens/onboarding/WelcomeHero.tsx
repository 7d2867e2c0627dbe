import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import type { ImageName } from '../../constants/images';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';

/** Each food lies on the orbit, `angle` degrees clockwise from the top. */
const FOODS: readonly { name: ImageName; size: number; angle: number }[] = [
  { name: 'pancakes', size: 60, angle: 52 },
  { name: 'banana', size: 40, angle: 94 },
  { name: 'poultry-leg', size: 52, angle: 132 },
  { name: 'glass-of-milk', size: 50, angle: 230 },
  { name: 'peanuts', size: 38, angle: 268 },
  { name: 'avocado', size: 54, angle: 308 },
];
const ORBIT_RADIUS = 118;

function getOrbitStyle(angle: number) {
  const radians = (angle * Math.PI) / 180;
  const translateX = ORBIT_RADIUS * Math.sin(radians);
  const translateY = -ORBIT_RADIUS * Math.cos(radians);
  return { transform: [{ translateX }, { translateY }] };
}

export function WelcomeHero() {
  const styles = useStyles();
  return (
    <View style={[styles.centered, styles.hero]}>
      <View style={styles.orbit} />
      <View style={[styles.centered, styles.halo]}>
        <Artwork name="curry-rice" size={128} />
      </View>
      {FOODS.map(({ name, size, angle }) => (
        <View key={name} style={[styles.food, getOrbitStyle(angle)]}>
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
    minHeight: 224,
    overflow: 'hidden',
    borderRadius: RADIUS.summary,
    backgroundColor: colors.brandTint,
  },
  orbit: {
    position: 'absolute',
    width: 2 * ORBIT_RADIUS,
    height: 2 * ORBIT_RADIUS,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.artworkHalo,
  },
  halo: {
    width: 164,
    height: 164,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.artworkHalo,
  },
  food: { position: 'absolute' },
}));
