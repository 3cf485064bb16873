import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => {
  reloadAppAsync.mockClear();
});

test('a new direction is forced and reloads the app', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await applyLayoutDirection('rtl');

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the current direction does not reload the app', async () => {
  await applyLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a host that ignores forceRTL is reloaded only once', async () => {
  await applyLayoutDirection('rtl');
  await applyLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
