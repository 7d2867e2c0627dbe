import { exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { TurboModuleRegistry } from 'react-native';
import { fileExporter } from './fileExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native', () => require('../../../test/fakeDocumentPicker').reactNative);

const { writeDocuments } = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const EXPORT_PATH = '/My Documents/exports/backup.json';

beforeEach(() => jest.resetAllMocks());

test('writeExport writes to the documents directory and resolves to the path', async () => {
  expect(await fileExporter.writeExport('backup.json', '{}')).toBe(EXPORT_PATH);
  expect(writeFile).toHaveBeenCalledWith(EXPORT_PATH, '{}', 'utf8');
});

test('writeExport excludes the export directory from iCloud backup', async () => {
  await fileExporter.writeExport('backup.json', '{}');

  expect(mkdir).toHaveBeenCalledWith('/My Documents/exports', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('writeExport deletes the earlier exports before it writes', async () => {
  exists.mockResolvedValue(true);

  await fileExporter.writeExport('backup.json', '{}');

  expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(writeFile.mock.invocationCallOrder[0]);
});

test('writeExport rejects when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileExporter.writeExport('backup.json', '{}')).rejects.toThrow('ENOSPC');
});

test('offerExport saves a copy from a percent-encoded file URI', async () => {
  writeDocuments.mockResolvedValue([{ error: null }]);

  expect(await fileExporter.offerExport(EXPORT_PATH)).toBe('saved');
  expect(writeDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///My%20Documents/exports/backup.json'],
    fileName: 'backup.json',
    mimeType: 'application/json',
    copy: true,
  });
});

test('offerExport resolves to cancelled when the dialog is dismissed', async () => {
  writeDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileExporter.offerExport(EXPORT_PATH)).toBe('cancelled');
});

test('offerExport rejects when the response carries an error', async () => {
  writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(fileExporter.offerExport(EXPORT_PATH)).rejects.toThrow('No data was copied');
});

test('deleteExports removes the export directory', async () => {
  exists.mockResolvedValue(true);

  await fileExporter.deleteExports();

  expect(unlink).toHaveBeenCalledWith('/My Documents/exports');
});

test('deleteExports does not unlink a directory that does not exist', async () => {
  exists.mockResolvedValue(false);

  await fileExporter.deleteExports();

  expect(unlink).not.toHaveBeenCalled();
});
