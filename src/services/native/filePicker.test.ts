import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { TurboModuleRegistry } from 'react-native';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native', () => require('../../../test/fakeDocumentPicker').reactNative);

const documentPicker = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const MAXIMUM_BYTES = 100;

function pickFileOfSize(size) {
  documentPicker.pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
  return filePicker.pickTextFile(MAXIMUM_BYTES);
}

beforeEach(() => {
  jest.resetAllMocks();
  documentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/a1/picked.txt' },
  ]);
  stat.mockResolvedValue({ size: MAXIMUM_BYTES });
  readFile.mockResolvedValue('reply');
});

test('reads a file of exactly maximumBytes from its decoded local path', async () => {
  expect(await pickFileOfSize(MAXIMUM_BYTES)).toEqual({ status: 'read', text: 'reply' });
  expect(readFile).toHaveBeenCalledWith('file:///My Caches/a1/picked.txt', 'utf8');
});

test('deletes the directory of the copy after reading', async () => {
  await pickFileOfSize(5);

  expect(unlink).toHaveBeenCalledWith('file:///My Caches/a1');
});

test('rejects and deletes the copy when the read fails', async () => {
  readFile.mockRejectedValue(new Error('EIO'));

  await expect(pickFileOfSize(5)).rejects.toThrow('EIO');
  expect(unlink).toHaveBeenCalled();
});

test('reads an empty file as empty text without copying it', async () => {
  expect(await pickFileOfSize(0)).toEqual({ status: 'read', text: '' });
  expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('does not copy a file over maximumBytes', async () => {
  expect(await pickFileOfSize(MAXIMUM_BYTES + 1)).toEqual({ status: 'tooLarge' });
  expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('checks the size of the copy when the provider reports no size', async () => {
  stat.mockResolvedValue({ size: MAXIMUM_BYTES + 1 });

  expect(await pickFileOfSize(null)).toEqual({ status: 'tooLarge' });
  expect(readFile).not.toHaveBeenCalled();
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  documentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(pickFileOfSize(5)).rejects.toThrow('ENOSPC');
});

test('resolves to cancelled when the dialog is dismissed', async () => {
  documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickTextFile(MAXIMUM_BYTES)).toEqual({ status: 'cancelled' });
});

test('rejects on any other dialog error', async () => {
  documentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickTextFile(MAXIMUM_BYTES)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
