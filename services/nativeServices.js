import PagerView from 'react-native-pager-view';
import { WebView } from 'react-native-webview';

import { DatePicker } from './DatePicker';
import { deleteDownloads, shareDownload } from './download';
import { pickImage } from './imagePicker';
import { applyLayoutDirection } from './layoutDirection';
import { sharePdf } from './pdf';
import { reminders } from './reminders';
import { sessionStorage } from './sessionStorage';
import { shareText } from './textSharing';

/** The adapters over native modules. */
export const nativeServices = {
  DatePicker,
  PagerView,
  WebView,
  applyLayoutDirection,
  deleteDownloads,
  linkPrefixes: ['hirfa://'],
  pickImage,
  reminders,
  sessionStorage,
  shareDownload,
  sharePdf,
  shareText,
};
