import { normalizeDigits } from './digits';

/** Latin accents, Arabic diacritics and tatweel. Indic vowel signs are letters, and stay. */
const IGNORED_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|\u0640/g;

/** Letters that have no decomposition but that people type for one another. */
const LETTER_EQUIVALENTS = {
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ہ: 'ه',
  ٱ: 'ا',
  ı: 'i',
  ß: 'ss',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  '’': "'",
};
const EQUIVALENT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/** Folds case, accents, Arabic diacritics and digit scripts. */
export function normalizeSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter]);
}

/** Returns a predicate that tests whether normalized text contains every word of query. */
export function createSearchMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
