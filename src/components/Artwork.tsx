import { Image, View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { IMAGES, type ImageName } from '../constants/images';
import { RADIUS } from '../constants/layout';
import { createThemedStyles, useColors } from '../hooks/useTheme';

interface ArtworkProps {
  name: ImageName;
  size: number;
}

export function Artwork({ name, size }: ArtworkProps) {
  return <Image aria-hidden alt="" source={IMAGES[name]} style={{ width: size, height: size }} />;
}

/** One image on a rounded, tinted square of `size`. */
export function ArtworkTile({
  name,
  size,
  tint = 'brandTint',
}: ArtworkProps & { tint?: ColorName }) {
  const styles = useStyles();
  const colors = useColors();
  const borderRadius = Math.min(RADIUS.thumbnail, size * 0.3);
  return (
    <View
      style={[
        styles.centered,
        { width: size, height: size, borderRadius, backgroundColor: colors[tint] },
      ]}
    >
      <Artwork name={name} size={size * 0.72} />
    </View>
  );
}

interface ArtworkSceneProps {
  /** The main image, then up to two small ones. */
  names: readonly ImageName[];
  height: number;
  tint?: ColorName;
  borderRadius?: number;
}

/** A full-width picture: the main image on a halo, with a small image on either side. */
export function ArtworkScene(props: ArtworkSceneProps) {
  const { names, height, tint = 'lunchTint', borderRadius = RADIUS.thumbnail } = props;
  const [mainName, leftName, rightName] = names;
  const styles = useStyles();
  const colors = useColors();
  const haloSize = height * 0.86;
  return (
    <View
      style={[
        styles.centered,
        styles.scene,
        { height, borderRadius, backgroundColor: colors[tint] },
      ]}
    >
      <View style={[styles.centered, styles.halo, { width: haloSize, height: haloSize }]}>
        {mainName && <Artwork name={mainName} size={height * 0.62} />}
        <View style={styles.left}>
          {leftName && <Artwork name={leftName} size={height * 0.26} />}
        </View>
        <View style={styles.right}>
          {rightName && <Artwork name={rightName} size={height * 0.24} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
  halo: { borderRadius: RADIUS.pill, backgroundColor: colors.artworkHalo },
  left: { position: 'absolute', left: '-19%', bottom: '4%', transform: [{ rotate: '-12deg' }] },
  right: { position: 'absolute', right: '-18%', bottom: '8%', transform: [{ rotate: '10deg' }] },
}));
