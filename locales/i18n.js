// Hermes has no Intl.PluralRules, and i18next needs it before it loads.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translationLoaders } from './translationLoaders';
import languages from '../constants/languages.json';
import { getNumberFormat } from '../utils/intlFormats';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ur'];
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';
const STARTS_WITH_ISOLATE = /^[\u2067\u2068]/;

/** The locale that formats numbers and dates, whatever the app's language is. */
export const deviceLocale = getLocales()[0].languageTag;

export const i18n = createInstance();

export function getDirection(language = i18n.language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

export function getDeviceLanguage() {
  // Android's `languageCode` for Indonesian is the obsolete `in`.
  const codes = getLocales().map(({ languageTag }) => languageTag.split('-')[0]);
  return codes.find((code) => code in languages) ?? 'en';
}

/** A first-strong isolate skips nested isolates, and would order a sequence of them left to right. */
function isolateLine(line) {
  const opener = STARTS_WITH_ISOLATE.test(line) ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE;
  return opener + line + END_OF_ISOLATE;
}

/** Keeps the groups of an amount, phone number or name in order inside right-to-left text. */
export function isolateText(text) {
  return getDirection() === 'rtl' ? String(text).replace(/.+/g, isolateLine) : text;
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
