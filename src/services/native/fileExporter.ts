import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import type { FileExporter } from '../types';
import { catchCancellation } from './catchCancellation';

const EXPORT_DIRECTORY = `${DocumentDirectoryPath}/exports`;

async function deleteExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

export const fileExporter: FileExporter = {
  async writeExport(fileName, text) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    // The user cannot reach this directory, so earlier exports would only use storage.
    await deleteExports();
    await mkdir(EXPORT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(path, text, 'utf8');
    return path;
  },

  async offerExport(path) {
    const documents = await catchCancellation(
      saveDocuments({
        sourceUris: [`file://${encodeURI(path)}`],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType: 'application/json',
        // iOS moves the source file unless `copy` is set.
        copy: true,
      }),
    );
    if (!documents) {
      return 'cancelled';
    }
    const [{ error }] = documents;
    if (error) {
      throw new Error(`saveDocuments failed: ${error}`);
    }
    return 'saved';
  },

  deleteExports,
};
