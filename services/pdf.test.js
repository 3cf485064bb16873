import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteDownloads } from './download';
import { sharePdf } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareStatement = (html) => sharePdf({ html, fileName: 'statement.pdf', title: 'Statement' });

beforeEach(() => {
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printedFile = new File(Paths.cache, 'generated-name.pdf');
    await printedFile.write(html);
    return { uri: printedFile.uri };
  });
});

test('shares the printed file as a PDF under fileName', async () => {
  await shareStatement('first');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/statement\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Statement',
  });
});

test('overwrites an earlier file of the same name', async () => {
  await shareStatement('first');
  await shareStatement('second');

  await expect(new File(shareAsync.mock.lastCall[0]).text()).resolves.toBe('second');
});

test('keeps the file until deleteDownloads', async () => {
  await shareStatement('first');
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.exists).toBe(true);

  deleteDownloads();

  expect(sharedFile.exists).toBe(false);
});

test('shares nothing if printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('print failed'));

  await expect(shareStatement('first')).rejects.toThrow('print failed');
  expect(shareAsync).not.toHaveBeenCalled();
});
