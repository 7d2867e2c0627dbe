import { useNavigation } from '@react-navigation/native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { ArtworkTile } from '../../components/Artwork';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          leading={<ArtworkTile name="locked" tint="breakfastTint" size={40} />}
          title="Your data stays on this phone"
          subtitle="No account, ads, tracking or cloud backup. Only what you copy or export ever leaves it."
        />
        <ListRow
          leading={<ArtworkTile name="red-heart" tint="dinnerTint" size={40} />}
          title="Not medical advice"
          subtitle="Targets are estimates. See a doctor if you’re losing weight without meaning to, or have a health condition."
        />
        <ListRow
          leading={<ArtworkTile name="memo" tint="snackTint" size={40} />}
          title="Licences and credits"
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
      <AppText variant="small" color="secondaryText" align="center">
        Helpings {version}
      </AppText>
    </>
  );
}
