import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

function renderInput(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(<DateTimeInput label="When" onChange={onChange} {...props} />);
  return onChange;
}

test('iOS reports a picked date as the local YYYY-MM-DD', () => {
  const onChange = renderInput('ios', { mode: 'date', value: '2027-01-11' });

  fireEvent(screen.getByLabelText('When'), 'valueChange', {}, new Date('2027-01-09T23:30'));

  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});

test('the bounds include the whole of minimumDate and maximumDate', () => {
  const date = '2027-01-11';
  renderInput('ios', { mode: 'date', value: date, minimumDate: date, maximumDate: date });

  expect(screen.getByLabelText('When').props).toMatchObject({
    minimumDate: new Date('2027-01-11T00:00:00'),
    maximumDate: new Date('2027-01-11T23:59:59'),
  });
});

test('Android opens the dialog at the current time without reporting a change', () => {
  const onChange = renderInput('android', { mode: 'time', value: '07:30' });

  fireEvent.press(screen.getByRole('button', { name: 'When, 07:30' }));

  const [{ value }] = DateTimePickerAndroid.open.mock.lastCall;
  expect([value.getHours(), value.getMinutes()]).toEqual([7, 30]);
  expect(onChange).not.toHaveBeenCalled();
});

test('Android reports a picked time as HH:mm', () => {
  const onChange = renderInput('android', { mode: 'time', value: '07:30' });
  fireEvent.press(screen.getByRole('button'));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-01-11T18:05'));

  expect(onChange).toHaveBeenCalledWith('18:05');
});
