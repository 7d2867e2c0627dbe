import { readFileSync } from 'node:fs';
import path from 'node:path';
import { restoreBackupText } from '../../test/backupFiles';
import { createFakeServices, createFakeStorage } from '../../test/fakeServices';
import { selectTodayPlanDay } from '../store/weekPlans/selectors';
import { openAppStore } from './openAppStore';
import { summarizeData } from './summarizeData';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../test/fixtures/format-1', fileName), 'utf8');
}

async function openStorageDump() {
  const storage = createFakeStorage(JSON.parse(readFixture('storage.json')));
  return (await openAppStore({ ...createFakeServices(), storage })).getState();
}

async function restoreBackupFile() {
  const services = createFakeServices();
  const store = await openAppStore(services);
  await restoreBackupText({ services, store }, readFixture('backup.json'));
  return store.getState();
}

describe.each([
  ['storage dump', openStorageDump],
  ['backup file', restoreBackupFile],
])('the version 1 %s', (_, loadState) => {
  test('opens with nothing corrupt and its unread data kept', async () => {
    expect((await loadState()).storage).toMatchObject({
      readFailure: null,
      corruptKeyCount: 0,
      hasUnreadData: true,
    });
  });

  test('holds its history', async () => {
    expect(summarizeData(await loadState())).toEqual({
      weekPlanCount: 1,
      weighInCount: 19,
      workoutCount: 4,
      mealCount: 3,
    });
  });

  test('holds the profile, route, open session, reminder, favourite and wizard draft', async () => {
    expect(await loadState()).toMatchObject({
      profile: { heightCm: 180, goalWeightKg: 75, storeName: 'Aldi' },
      route: { targets: expect.arrayContaining([expect.objectContaining({ kcal: 2870 })]) },
      training: { activeSession: { date: '2027-01-11' } },
      reminders: [{ kind: 'weighIn', enabled: true }],
      meals: { favouriteIds: [expect.any(String)] },
      wizard: { selectedMealIds: ['meal-1'], replyText: 'Here’s your week:\r\n{"days": [' },
    });
  });

  test('holds the current week with its ticks, manual item and prep steps', async () => {
    const { plan } = selectTodayPlanDay(await loadState())!;
    expect(plan.meals.find(meal => meal.dayIndex === 4)?.eatenAt).toMatch(/^2027-01-1/);
    expect(plan.shopping.at(-1)).toMatchObject({ name: 'Crème fraîche 🥛', manual: true });
    expect(plan.prep.map(step => step.done)).toEqual([true, true, true, true]);
  });
});

test('the version 1 storage dump and backup file give the same state', async () => {
  expect(await restoreBackupFile()).toEqual(await openStorageDump());
});
