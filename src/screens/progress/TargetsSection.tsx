import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTargetsHistory } from '../../store/route/selectors';
import { TargetsRow } from './TargetsRow';

const RECENT_ROW_COUNT = 3;

export function TargetsSection() {
  const navigation = useNavigation();
  const history = useAppSelector(selectTargetsHistory);
  const recentRows = history.slice(-RECENT_ROW_COUNT).reverse();
  return (
    <>
      <SectionHeader title="Your targets" />
      <ListCard>
        {recentRows.map((targets, index) => (
          <TargetsRow key={targets.id} targets={targets} previous={history.at(-index - 2)} />
        ))}
        {history.length > RECENT_ROW_COUNT && (
          <ListRow
            title="All target changes"
            onPress={() => navigation.navigate('TargetHistory')}
          />
        )}
      </ListCard>
    </>
  );
}
