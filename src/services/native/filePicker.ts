import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../types';
import { catchCancellation } from './catchCancellation';

const COPY_FILE_NAME = 'picked.txt';

/** Resolves to the path of a copy of `uri`, alone in a new subdirectory of the cache directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // react-native-fs strips the file:// scheme but does not decode percent-escapes.
  return decodeURIComponent(copy.localUri);
}

async function readAndDeleteCopy(path: string, maximumBytes: number): Promise<PickedFile> {
  try {
    const { size } = await stat(path);
    return size > maximumBytes
      ? { status: 'tooLarge' }
      : { status: 'read', text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export const filePicker: FilePicker = {
  async pickTextFile(maximumBytes) {
    // Document providers mislabel MIME types, so there is no type filter.
    const files = await catchCancellation(pick());
    if (!files) {
      return { status: 'cancelled' };
    }
    const [{ uri, size }] = files;
    // On Android, keepLocalCopy reports an empty file as an error.
    if (size === 0) {
      return { status: 'read', text: '' };
    }
    if (size !== null && size > maximumBytes) {
      return { status: 'tooLarge' };
    }
    return readAndDeleteCopy(await copyToCache(uri), maximumBytes);
  },
};
