import { useState } from 'react';
import { SPACING } from '../../constants/layout';
import { useAppDispatch } from '../../hooks/useAppStore';
import { exportBackup, type ExportResult } from '../../store/storage/backupThunks';
import { ArtworkTile } from '../Artwork';
import { Banner } from '../Banner';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';
import { useShowToast } from '../Toast';
import { EraseSheet } from './EraseSheet';
import { EXPORT_PROBLEMS } from './messages';
import { UnreadDataBanner } from './UnreadDataBanner';
import { useAsyncAction } from './useAsyncAction';
import { useRestoreFlow } from './useRestoreFlow';

const TILE_SIZE = 40;

export function DataSection() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const restoreFlow = useRestoreFlow();
  const [exportResult, setExportResult] = useState<ExportResult | null>(null);
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  const exportProblem = exportResult && EXPORT_PROBLEMS[exportResult];

  const exportAction = useAsyncAction(async () => {
    setExportResult(null);
    const result = await dispatch(exportBackup());
    setExportResult(result);
    if (result === 'saved') {
      showToast({ message: 'Backup saved' });
    }
  });

  return (
    <Column gap={SPACING.betweenCards}>
      <SectionHeader title="Your data" />
      <UnreadDataBanner />
      {exportProblem && <Banner {...exportProblem} />}
      <ListCard>
        <ListRow
          title="Export all data"
          subtitle={exportAction.isRunning ? 'Preparing your backup…' : 'Save a JSON backup file'}
          leading={<ArtworkTile name="outbox-tray" size={TILE_SIZE} />}
          onPress={exportAction.run}
        />
        <ListRow
          title="Restore a backup"
          subtitle={restoreFlow.isRunning ? 'Checking the file…' : 'Bring back an earlier export'}
          leading={<ArtworkTile name="inbox-tray" size={TILE_SIZE} tint="shakeTint" />}
          onPress={restoreFlow.start}
        />
        <ListRow
          title="Erase everything"
          titleColor="errorText"
          subtitle="Delete all your records"
          leading={<ArtworkTile name="wastebasket" size={TILE_SIZE} tint="errorTint" />}
          onPress={() => setIsEraseOpen(true)}
        />
      </ListCard>
      {restoreFlow.sheet}
      {isEraseOpen && <EraseSheet onClose={() => setIsEraseOpen(false)} />}
    </Column>
  );
}
