import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ArtworkTile } from '../../components/Artwork';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { isYearFinished } from '../../domain/training/position';
import { getBlock, getBlockIndex } from '../../domain/training/programs';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPosition } from '../../store/training/selectors';

/** The current block, and the link to the history. */
export const ProgramOverview = memo(function ProgramOverviewContent() {
  const navigation = useNavigation();
  const position = useAppSelector(selectPosition);
  const block = isYearFinished(position) ? null : getBlock(position.week);
  return (
    <ListCard>
      {block && (
        <ListRow
          leading={<ArtworkTile name="bullseye" size={40} tint="dinnerTint" />}
          title={`Block ${getBlockIndex(position.week) + 1}: ${block.name}`}
          subtitle={block.focus}
        />
      )}
      <ListRow
        leading={<ArtworkTile name="spiral-calendar" size={40} tint="shakeTint" />}
        title="Past sessions"
        subtitle="Look back, or correct a set."
        onPress={() => navigation.navigate('SessionHistory')}
      />
    </ListCard>
  );
});
