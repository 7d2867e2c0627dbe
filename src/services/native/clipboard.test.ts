import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('setString writes to the system clipboard', async () => {
  await clipboard.setString('prompt');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('prompt');
});

test('getString resolves to the clipboard text', async () => {
  SystemClipboard.getString.mockResolvedValue('{"days":null}');

  expect(await clipboard.getString()).toBe('{"days":null}');
});

test('getString resolves to an empty string for an Android clip that is not text', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.getString()).toBe('');
});

test('getString rejects when the native module does', async () => {
  SystemClipboard.getString.mockRejectedValue(new Error('SecurityException'));

  await expect(clipboard.getString()).rejects.toThrow('SecurityException');
});
