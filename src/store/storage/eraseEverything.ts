import { REMINDER_KINDS } from '../../domain/reminders/types';
import { createEmptyDataset } from '../../storage/readDataset';
import type { AppThunk } from '../createAppStore';

/**
 * Rejects, with the data kept, if storage cannot be cleared. A reminder or an export that cannot
 * be removed does not stop the erase, and makes `isComplete` false.
 */
export function eraseEverything(): AppThunk<Promise<{ isComplete: boolean }>> {
  return (_dispatch, _getState, { fileExporter, notifier, persistence, storage }) =>
    persistence.runExclusively(async () => {
      // Storage is cleared last, so that an interrupted erase can be run again from Settings.
      const results = await Promise.allSettled([
        fileExporter.deleteExports(),
        ...REMINDER_KINDS.map(kind => notifier.cancel(kind)),
      ]);
      await storage.clear();
      persistence.openDataset(createEmptyDataset());
      return { isComplete: results.every(result => result.status === 'fulfilled') };
    });
}
