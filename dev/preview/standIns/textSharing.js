import { Share } from 'react-native';

import { createTextSharer } from '../../../services/textSharing';

/** Acts as a phone with WhatsApp installed: the wa.me link opens in a new tab. */
const linking = {
  canOpenURL: async () => true,
  openURL: async (url) => window.open(url, '_blank', 'noopener'),
};

export const shareText = createTextSharer(linking, Share);
