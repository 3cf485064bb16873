// Hermes has no Intl.PluralRules, and i18next needs it before it loads.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translationLoaders } from './translationLoaders';
import languages from '../constants/languages.json';
import { getNumberFormat } from '../utils/intlFormats';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ur'];

/** The locale that formats numbers and dates, whatever the app's language is. */
export const deviceLocale = getLocales()[0].languageTag;

export const i18n = createInstance();

export function getDirection(language = i18n.language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

export function getDeviceLanguage() {
  return getLocales().find(({ languageCode }) => languageCode in languages)?.languageCode ?? 'en';
}

/** Keeps the groups of an amount, phone number or name in order inside right-to-left text. */
export function isolateText(text) {
  return getDirection() === 'rtl' ? `\u2068${text}\u2069` : text;
}

/** Loads one language and makes it current. */
export function activateLanguage(language) {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', translationLoaders[language]());
  }
  return i18n.changeLanguage(language);
}

i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  interpolation: { escapeValue: true, escape: isolateText },
});
i18n.services.formatter.add('number', (value) => getNumberFormat(deviceLocale).format(value));
