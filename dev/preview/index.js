import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { requestTestIdToken, TestLoginChooser } from '../TestLoginChooser';
import { DatePicker } from './standIns/DatePicker';
import { deleteDownloads, shareDownload } from './standIns/download';
import { pickImage } from './standIns/imagePicker';
import { applyLayoutDirection, DirectionRoot } from './standIns/layoutDirection';
import { PagerView } from './standIns/PagerView';
import { sharePdf } from './standIns/pdf';
import { reminders } from './standIns/reminders';
import { sessionStorage } from './standIns/sessionStorage';
import { shareText } from './standIns/textSharing';
import { WebView } from './standIns/WebView';

const apiPort = Number(new URLSearchParams(window.location.search).get('apiPort') ?? 8080);

const services = {
  DatePicker,
  PagerView,
  WebView,
  apiUrl: `http://localhost:${apiPort}`,
  applyLayoutDirection,
  deleteDownloads,
  linkPrefixes: [],
  pickImage,
  reminders,
  requestIdToken: requestTestIdToken,
  sessionStorage,
  shareDownload,
  sharePdf,
  shareText,
};

registerRootComponent(() => (
  <DirectionRoot>
    <App services={services}>
      <TestLoginChooser />
    </App>
  </DirectionRoot>
));
