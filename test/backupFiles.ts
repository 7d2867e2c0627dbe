import type { AppStore } from '../src/store/createAppStore';
import { exportBackup, pickBackup, restoreBackup } from '../src/store/storage/backupThunks';
import { createFakeFilePicker, type FakeServices } from './fakeServices';

interface OpenedStore {
  services: FakeServices;
  store: AppStore;
}

export async function exportBackupText({ services, store }: OpenedStore): Promise<string> {
  await store.dispatch(exportBackup());
  return [...services.fileExporter.files.values()].at(-1)!;
}

export function pickBackupText({ services, store }: OpenedStore, text: string) {
  Object.assign(services.filePicker, createFakeFilePicker(text));
  return store.dispatch(pickBackup());
}

export async function restoreBackupText(opened: OpenedStore, text: string): Promise<void> {
  const result = await pickBackupText(opened, text);
  if (!result?.ok) {
    throw new Error(`The backup was refused: ${JSON.stringify(result)}`);
  }
  await opened.store.dispatch(restoreBackup(result.backup));
}
