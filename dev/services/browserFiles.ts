import type { FileExporter, FilePicker } from '../../src/services/types';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickTextFile(maximumBytes) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maximumBytes
      ? { status: 'tooLarge' }
      : { status: 'read', text: await file.text() };
  },
};

const exportUrls = new Map<string, string>();

/** Keeps an export in memory and offers it as a download. */
export const browserFileExporter: FileExporter = {
  async writeExport(fileName, text) {
    exportUrls.set(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
    return fileName;
  },
  async offerExport(fileName) {
    const href = exportUrls.get(fileName);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return 'saved';
  },
  async deleteExports() {
    exportUrls.forEach(url => URL.revokeObjectURL(url));
    exportUrls.clear();
  },
};
