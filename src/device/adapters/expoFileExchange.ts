import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from '../fileExchange';
import type { FileLocation } from '../fileStore';
import { moveExpoFile, toExpoFile } from './expoFiles';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/**
 * A copy into a picked directory takes the name of `source`, and `overwrite` would delete an earlier
 * export before writing the new one. So `source` is renamed until its name is unused.
 */
async function copyUnderUnusedName(source: File, directory: Directory): Promise<void> {
  const originalName = source.name;
  const { name: stem, ext: extension } = Paths.parse(originalName);
  try {
    for (let copyNumber = 2; ; copyNumber++) {
      try {
        return await source.copy(directory);
      } catch (error) {
        if (!hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
        source.rename(`${stem} (${copyNumber})${extension}`);
      }
    }
  } finally {
    if (source.name !== originalName) source.rename(originalName);
  }
}

async function saveToDirectory(file: FileLocation): Promise<boolean> {
  try {
    await copyUnderUnusedName(toExpoFile(file), await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const expoFileExchange: FileExchange = {
  async pickFile(destination) {
    // Android reports inconsistent MIME types for JSON and CSV, so the caller validates the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    await moveExpoFile(new File(asset.uri), destination);
    return { name: asset.name, byteCount: toExpoFile(destination).size, location: destination };
  },

  shareFile: (file, mimeType) => shareAsync(toExpoFile(file).uri, { mimeType }),
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};
