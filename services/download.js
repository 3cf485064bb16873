import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Holds the files that are handed to the share sheet. Sign-out deletes it. */
export const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

/** Also deletes a file that remained because the process ended while the share sheet was open. */
export function deleteDownloads() {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/**
 * Streams url to a cache file in native code, shares the file, and deletes it.
 *
 * @param {{url: string, headers: Record<string, string>, fileName: string, mimeType: string}} options
 */
export async function shareDownload({ url, headers, fileName, mimeType }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  try {
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  } finally {
    deleteDownloads();
  }
}
