import { toLocalDate, type LocalDate } from '../../domain/common/dates';
import { parseReply } from '../../domain/reply/parseReply';
import {
  convertBackupToState,
  MAXIMUM_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupError,
} from '../../storage/backup';
import { writeChanges } from '../../storage/dataset';
import { findChanges } from '../../storage/findChanges';
import { prepareUnreadEntries, readUnreadEntries } from '../../storage/unreadEntries';
import type { AppThunk } from '../createAppStore';
import { refreshDay } from '../today/refreshDay';
import { selectToday } from '../today/todaySlice';

export type ExportResult =
  'saved' | 'savedWithoutUnreadData' | 'cancelled' | 'writeFailed' | 'offerFailed';

export type PickError = BackupError | { code: 'unreadable' | 'tooLarge' | 'reply' };

export type PickResult = { ok: true; backup: Backup } | { ok: false; error: PickError };

/** Exports the state in memory, so the file is complete also while writes to storage fail. */
export function exportBackup(): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, _getState, { clock, fileExporter, persistence, storage }) => {
    const file = await persistence
      .runExclusively(async ({ dataset, state }) => {
        const unreadEntries = state.storage.hasUnreadData
          ? await readUnreadEntries(storage, dataset).catch(() => null)
          : {};
        const now = clock.getNow();
        const path = await fileExporter.writeExport(
          `helpings-backup-${toLocalDate(now)}.json`,
          serializeBackup(state, unreadEntries ?? {}, now),
        );
        return { path, isUnreadDataOmitted: unreadEntries === null };
      })
      .catch(() => null);
    if (!file) {
      return 'writeFailed';
    }
    const status = await fileExporter.offerExport(file.path).catch(() => 'offerFailed' as const);
    return status === 'saved' && file.isUnreadDataOmitted ? 'savedWithoutUnreadData' : status;
  };
}

/** The check of `hasReplyKeys` recognises a reply that is truncated or breaks the import rules. */
function isReplyText(text: string, weekStart: LocalDate): boolean {
  const hasReplyKeys = text.includes('"days"') && text.includes('"meals"');
  return hasReplyKeys || parseReply(text, { currency: 'USD', weekStart }).ok;
}

/** Lets the user pick a file and validates it. Changes nothing. Resolves to null if cancelled. */
export function pickBackup(): AppThunk<Promise<PickResult | null>> {
  return async (_dispatch, getState, { filePicker }) => {
    const file = await filePicker.pickTextFile(MAXIMUM_BACKUP_BYTES).catch(() => null);
    if (file?.status === 'cancelled') {
      return null;
    }
    if (file?.status !== 'read') {
      return { ok: false, error: { code: file ? 'tooLarge' : 'unreadable' } };
    }
    const result = parseBackup(file.text);
    const isForeign = !result.ok && result.error.code === 'foreign';
    return isForeign && isReplyText(file.text, selectToday(getState()))
      ? { ok: false, error: { code: 'reply' } }
      : result;
  };
}

/** Replaces all data in one write. Rejects, with nothing changed, if that write fails. */
export function restoreBackup(backup: Backup): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) => {
    const { persistence, storage } = dependencies;
    return persistence.runExclusively(async ({ dataset, state, unsavedChanges }) => {
      const unreadEntries = await prepareUnreadEntries(storage, dataset, backup.unreadEntries);
      const hasUnreadData = state.storage.hasUnreadData || Object.keys(unreadEntries).length > 0;
      const restoredState = {
        ...convertBackupToState(backup),
        storage: { ...state.storage, hasSaveFailed: false, readFailure: null, hasUnreadData },
      };
      const changes = findChanges(null, restoredState);
      for (const partition of [...findChanges(null, state).keys(), ...unsavedChanges.keys()]) {
        // A partition that the backup lacks gets `undefined`, which deletes it.
        changes.set(partition, changes.get(partition));
      }
      const writtenDataset = await writeChanges(dependencies, dataset, changes, unreadEntries);
      persistence.openDataset({ dataset: writtenDataset, state: restoredState });
      dispatch(refreshDay());
    });
  };
}
