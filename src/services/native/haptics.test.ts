import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('%s triggers the %s feedback type', (feedback, expectedType) => {
  haptics.play(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
