import { useState } from 'react';
import { toLocalDate } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { convertBackupToState, type Backup } from '../../storage/backup';
import { summarizeData } from '../../storage/summarizeData';
import { selectIsOnboarded } from '../../store/profile/profileSlice';
import { activateRestoredReminders } from '../../store/reminders/thunks';
import { pickBackup, restoreBackup, type PickResult } from '../../store/storage/backupThunks';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { useShowToast } from '../Toast';
import { ActionSheet } from './ActionSheet';
import { DataSummaryTiles } from './DataSummaryTiles';
import { describePickError } from './messages';
import { useAsyncAction } from './useAsyncAction';

const RESTORE_FAILURE = {
  title: 'Could not restore',
  message: 'Nothing was changed. Free up some space on this phone and try again.',
};

function BackupContents({ backup, isReplacing }: { backup: Backup; isReplacing: boolean }) {
  const exportDate = formatDate(toLocalDate(new Date(backup.exportedAt)), 'dayMonthYear');
  return (
    <>
      {isReplacing && (
        <Banner
          tone="warning"
          title="This replaces what’s in the app now"
          message="Export first if you might want it back."
        />
      )}
      <AppText color="secondaryText">
        Exported on {exportDate}, with your profile, route and targets.
      </AppText>
      <DataSummaryTiles summary={summarizeData(convertBackupToState(backup))} />
    </>
  );
}

/** Picks and validates a backup, then asks before restoring it. The caller renders `sheet`. */
export function useRestoreFlow() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [pickResult, setPickResult] = useState<PickResult | null>(null);
  const closeSheet = () => setPickResult(null);

  async function pickFile() {
    setPickResult(await dispatch(pickBackup()));
  }

  async function restore(backup: Backup) {
    await dispatch(restoreBackup(backup));
    closeSheet();
    showToast({ message: 'Backup restored' });
    dispatch(activateRestoredReminders()).catch(() =>
      showToast({ message: 'Backup restored, but your reminders could not be set.' }),
    );
  }

  function renderSheet(result: PickResult) {
    if (!result.ok) {
      const action = { label: 'Choose another', run: pickFile };
      return (
        <ActionSheet title="Can’t restore this" action={action} onClose={closeSheet}>
          <Banner tone="error" {...describePickError(result.error)} />
        </ActionSheet>
      );
    }
    const action = {
      label: 'Restore',
      run: () => restore(result.backup),
      isDestructive: isOnboarded,
      failure: RESTORE_FAILURE,
    };
    return (
      <ActionSheet title="Restore this backup?" action={action} onClose={closeSheet}>
        <BackupContents backup={result.backup} isReplacing={isOnboarded} />
      </ActionSheet>
    );
  }

  const { run: start, isRunning } = useAsyncAction(pickFile);
  return { start, isRunning, sheet: pickResult && renderSheet(pickResult) };
}
