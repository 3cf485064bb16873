import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Holds the files that are handed to the share sheet. */
export const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

/** Runs at launch and sign-out. The receiving app may read a file after the share sheet closes. */
export function deleteDownloads() {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/**
 * Streams url to a cache file in native code, and shares the file.
 *
 * @param {{url: string, headers: Record<string, string>, fileName: string, mimeType: string}} options
 */
export async function shareDownload({ url, headers, fileName, mimeType }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, fileName), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType });
}
