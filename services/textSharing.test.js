import { Linking, Share } from 'react-native';

import { shareText } from './textSharing';

const TEXTS = [
  'Food & water',
  'Well #2',
  '100% + more?',
  'بئر القرية',
  'Iftar 🌙',
  '<script>\n</script>',
];

function setWhatsAppInstalled(isInstalled) {
  Linking.canOpenURL.mockImplementation(async (url) => url.startsWith('https:') || isInstalled);
}

beforeEach(() => {
  Linking.openURL.mockClear();
  jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: 'sharedAction' });
});

test.each(TEXTS)('sends %j to WhatsApp unchanged', async (text) => {
  setWhatsAppInstalled(true);

  await shareText(text);

  const url = new URL(Linking.openURL.mock.lastCall[0]);
  expect(url.origin).toBe('https://wa.me');
  expect([...url.searchParams]).toEqual([['text', text]]);
  expect(Share.share).not.toHaveBeenCalled();
});

test('opens the share sheet when WhatsApp is missing', async () => {
  setWhatsAppInstalled(false);

  await shareText('Food & water');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Food & water' });
  expect(Linking.openURL).not.toHaveBeenCalled();
});
