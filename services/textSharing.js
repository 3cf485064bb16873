import { Linking, Share } from 'react-native';

/** Any browser can open a wa.me link, so only this scheme shows whether WhatsApp is installed. */
const WHATSAPP_PROBE_URL = 'whatsapp://send';

/** Returns a function that opens WhatsApp with a text, or the share sheet if WhatsApp is missing. */
export function createTextSharer(linking, shareSheet) {
  return async (text) => {
    if (await linking.canOpenURL(WHATSAPP_PROBE_URL)) {
      await linking.openURL(`https://wa.me/?text=${encodeURIComponent(text)}`);
    } else {
      await shareSheet.share({ message: text });
    }
  };
}

export const shareText = createTextSharer(Linking, Share);
