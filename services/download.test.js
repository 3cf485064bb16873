import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteDownloads, shareDownload } from './download';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn(), File: jest.fn() }));

const FILE_URI = 'file:///cache/downloads/audit.csv';
const OPTIONS = {
  url: 'http://localhost/admin/exports/audit',
  headers: { Authorization: 'Bearer token' },
  fileName: 'audit.csv',
  mimeType: 'text/csv',
};

let directory;

beforeEach(() => {
  directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  Directory.mockReturnValue(directory);
  File.downloadFileAsync = jest.fn().mockResolvedValue({ uri: FILE_URI });
  shareAsync.mockReset();
});

test('shares the file that it downloaded with the headers', async () => {
  await shareDownload(OPTIONS);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    OPTIONS.url,
    expect.any(File),
    expect.objectContaining({ headers: OPTIONS.headers }),
  );
  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/csv' });
});

test('keeps the file for the receiving app until deleteDownloads is called', async () => {
  await shareDownload(OPTIONS);
  expect(directory.delete).not.toHaveBeenCalled();

  deleteDownloads();

  expect(directory.delete).toHaveBeenCalled();
});

test('does not share a partial download', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('connection reset'));

  await expect(shareDownload(OPTIONS)).rejects.toThrow('connection reset');

  expect(shareAsync).not.toHaveBeenCalled();
});
