import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArtworkTile } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { RestoreBackupButton } from '../../components/storage/RestoreBackupButton';
import { SPACING } from '../../constants/layout';
import { WelcomeHero } from './WelcomeHero';

const FEATURES = [
  {
    image: 'world-map',
    tint: 'shakeTint',
    title: 'A route to your goal',
    subtitle: 'When to bulk, when to cut and how to train.',
  },
  {
    image: 'sparkles',
    tint: 'snackTint',
    title: 'A week from your own AI',
    subtitle: 'Meals, a shopping list and one prep session.',
  },
  {
    image: 'locked',
    tint: 'breakfastTint',
    title: 'Private and free',
    subtitle: 'No account, no ads. It all stays on your phone.',
  },
] as const;

export function WelcomeStep({ onStart }: { onStart: () => void }) {
  const footer = (
    <Column fill gap={SPACING.tiny}>
      <Button label="Get started" onPress={onStart} />
      <RestoreBackupButton />
    </Column>
  );
  return (
    <Screen footer={footer}>
      <WelcomeHero />
      <Column gap={SPACING.tiny} style={styles.title}>
        <AppText role="heading" variant="figure">
          Helpings
        </AppText>
        <AppText color="secondaryText">Gain weight on easy meals you’ll want to finish.</AppText>
      </Column>
      <Column>
        {FEATURES.map(({ image, tint, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<ArtworkTile name={image} tint={tint} size={44} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.small },
});
