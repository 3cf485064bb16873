import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getDownloadDirectory } from './download';

const A4_POINTS = { width: 595, height: 842 };
/** Android takes its margins from the document's `@page` rule instead. */
const IOS_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Prints html to a PDF named fileName, and opens the share sheet with it. */
export async function sharePdf({ html, fileName, title }) {
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS,
    margins: IOS_MARGIN_POINTS,
    // Android's WebView would otherwise apply the system font scale to the page.
    textZoom: 100,
  });
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const namedFile = new File(directory, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}
