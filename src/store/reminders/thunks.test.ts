import { buildProfile } from '../../../test/buildProfile';
import { createFakeServices } from '../../../test/fakeServices';
import { createAppStore } from '../createAppStore';
import { reminderChanged, selectReminders } from './remindersSlice';
import { activateRestoredReminders, enableReminder, syncReminders } from './thunks';

function createStore(profile = buildProfile()) {
  const services = createFakeServices();
  return { store: createAppStore(services, { profile }), notifier: services.notifier };
}

describe('enableReminder', () => {
  test('requests permission and stores the reminder at its default time', async () => {
    const { store, notifier } = createStore();

    await store.dispatch(enableReminder('weighIn'));

    expect(notifier.calls).toEqual(['requestPermission']);
    expect(selectReminders(store.getState())).toEqual([
      { id: 'weighIn', kind: 'weighIn', time: '07:30', enabled: true },
    ]);
  });

  test('keeps a time that was set earlier', async () => {
    const { store } = createStore();
    store.dispatch(reminderChanged({ kind: 'meal', time: '15:00' }));

    await store.dispatch(enableReminder('meal'));

    expect(selectReminders(store.getState())).toMatchObject([{ time: '15:00', enabled: true }]);
  });

  test('stores nothing when permission is refused', async () => {
    const { store, notifier } = createStore();
    notifier.isAllowed = false;

    expect(await store.dispatch(enableReminder('meal'))).toBe(false);
    expect(selectReminders(store.getState())).toEqual([]);
  });
});

describe('activateRestoredReminders', () => {
  test('requests permission and then schedules the enabled reminder', async () => {
    const { store, notifier } = createStore();
    store.dispatch(reminderChanged({ kind: 'meal', enabled: true }));

    await store.dispatch(activateRestoredReminders());

    expect(notifier.calls.slice(0, 2)).toEqual(['requestPermission', 'schedule meal']);
  });

  test('requests nothing when every reminder is disabled', async () => {
    const { store, notifier } = createStore();
    store.dispatch(reminderChanged({ kind: 'meal', enabled: false }));

    await store.dispatch(activateRestoredReminders());

    expect(notifier.calls).toEqual([]);
  });
});

describe('syncReminders', () => {
  test('schedules a meal reminder daily and a workout reminder on training weekdays', async () => {
    const { store, notifier } = createStore(buildProfile({ trainingWeekdays: [0, 2, 4, 6] }));
    store.dispatch(reminderChanged({ kind: 'meal', time: '13:00', enabled: true }));
    store.dispatch(reminderChanged({ kind: 'workout', time: '18:00', enabled: true }));

    await store.dispatch(syncReminders());

    expect(Object.fromEntries(notifier.schedules)).toEqual({
      meal: { time: '13:00', weekdays: undefined },
      workout: { time: '18:00', weekdays: [0, 2, 4, 6] },
    });
  });

  test('never requests permission', async () => {
    const { store, notifier } = createStore();
    store.dispatch(reminderChanged({ kind: 'meal', enabled: true }));

    await store.dispatch(syncReminders());

    expect(notifier.calls).not.toContain('requestPermission');
  });

  test('cancels a schedule that has no enabled reminder', async () => {
    const { store, notifier } = createStore();
    await notifier.schedule('meal', '12:00');

    await store.dispatch(syncReminders());

    expect(notifier.schedules.size).toBe(0);
  });

  test('cancels schedules after permission is revoked', async () => {
    const { store, notifier } = createStore();
    await store.dispatch(enableReminder('meal'));
    await store.dispatch(syncReminders());
    notifier.isAllowed = false;

    await store.dispatch(syncReminders());

    expect(notifier.schedules.size).toBe(0);
  });

  test('does not schedule a reminder that is disabled during the permission check', async () => {
    const { store, notifier } = createStore();
    await store.dispatch(enableReminder('meal'));

    const sync = store.dispatch(syncReminders());
    store.dispatch(reminderChanged({ kind: 'meal', enabled: false }));
    await sync;

    expect(notifier.schedules.size).toBe(0);
  });

  test('schedules nothing before onboarding', async () => {
    const { store, notifier } = createStore(null);
    await store.dispatch(enableReminder('meal'));

    await store.dispatch(syncReminders());

    expect(notifier.schedules.size).toBe(0);
  });
});
