import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOAD_MARKER_KEY = 'reloadedForDirection';

/**
 * Sets the native layout direction, which takes a reload. The marker prevents a reload loop on a
 * host that ignores forceRTL, such as Expo Go.
 *
 * @param {'ltr' | 'rtl'} direction
 */
export async function applyLayoutDirection(direction) {
  const isRTL = direction === 'rtl';
  I18nManager.allowRTL(isRTL);
  I18nManager.forceRTL(isRTL);

  if (I18nManager.isRTL === isRTL) {
    await AsyncStorage.removeItem(RELOAD_MARKER_KEY);
  } else if ((await AsyncStorage.getItem(RELOAD_MARKER_KEY)) !== direction) {
    await AsyncStorage.setItem(RELOAD_MARKER_KEY, direction);
    await reloadAppAsync('layout direction changed');
  }
}
