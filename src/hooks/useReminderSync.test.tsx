import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { buildProfile } from '../../test/buildProfile';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import { reminderChanged } from '../store/reminders/remindersSlice';
import { updateProfile } from '../store/route/thunks';
import { useReminderSync } from './useReminderSync';

const mockShowToast = jest.fn();
jest.mock('../components/Toast', () => ({ useShowToast: () => mockShowToast }));

async function mountWithWorkoutReminder() {
  const { store, services } = createOnboardedStore();
  store.dispatch(reminderChanged({ kind: 'workout', enabled: true }));
  renderHook(useReminderSync, { wrapper: props => <Provider store={store} {...props} /> });
  await act(async () => {});
  return { store, notifier: services.notifier };
}

function resumeApp() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => listener('active'));
}

test('schedules the stored reminders at launch', async () => {
  const { notifier } = await mountWithWorkoutReminder();

  expect([...notifier.schedules.keys()]).toEqual(['workout']);
});

test('reschedules when a time changes', async () => {
  const { store, notifier } = await mountWithWorkoutReminder();

  await act(async () => store.dispatch(reminderChanged({ kind: 'workout', time: '06:15' })));

  expect(notifier.schedules.get('workout').time).toBe('06:15');
});

test('reschedules when the training weekdays change', async () => {
  const { store, notifier } = await mountWithWorkoutReminder();

  await act(async () => store.dispatch(updateProfile(buildProfile({ trainingDays: 3 }))));

  expect(notifier.schedules.get('workout').weekdays).toEqual([1, 3, 5]);
});

test('restores the schedules on resume once permission is granted again', async () => {
  const { notifier } = await mountWithWorkoutReminder();
  notifier.isAllowed = false;
  await resumeApp();
  expect(notifier.schedules.size).toBe(0);

  notifier.isAllowed = true;
  await resumeApp();

  expect(notifier.schedules.size).toBe(1);
});

test('shows a toast when scheduling fails', async () => {
  const { notifier } = await mountWithWorkoutReminder();
  jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('database is locked'));

  await resumeApp();

  expect(mockShowToast).toHaveBeenCalledWith({ message: 'Could not update your reminders.' });
});
