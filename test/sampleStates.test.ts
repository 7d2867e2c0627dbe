import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { SampleStates } from '../dev/sampleStates';
import { exportBackupText, restoreBackupText } from './backupFiles';
import { openTestStore } from './openTestStore';

const STATE_DIRECTORY = path.join(__dirname, '../dev/states');
const sampleStates = readdirSync(STATE_DIRECTORY).flatMap(fileName =>
  Object.entries<SampleStates[string]>(require(path.join(STATE_DIRECTORY, fileName)).sampleStates),
);

// A value that the app produces and its schema rejects would be left out at the next launch.
test.each(sampleStates)(
  'the %s state loads whole and its backup restores',
  async (_, buildState) => {
    const state = buildState('2027-01-11');
    const opened = await openTestStore(state);
    await restoreBackupText(opened, await exportBackupText(opened));
    expect(opened.store.getState().storage.hasUnreadData).toBe(false);
  },
  120_000,
);
