import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FilePicker, Sharing } from '../files';

const EXPORT_DIRECTORY_NAME = 'exports';
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: phones know no MIME type for GPX, TCX or FIT, and would disable those files.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, content: file };
  },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  deleteSharedFiles,

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read a file after the sheet closes, so it stays until the next export.
    await deleteSharedFiles();
    const directory = getExportDirectory();
    directory.create();

    const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
