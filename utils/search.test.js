import { createSearchMatcher, normalizeSearchText } from './search';

const isMatch = (query, text) => createSearchMatcher(query)(normalizeSearchText(text));

test.each([
  ['case', 'SOLAR', 'Solar installation'],
  ['accents', 'electricite', 'Électricité'],
  ['Arabic diacritics', 'خياطة', 'الخِيَاطَة'],
  ['hamza', 'اصلاح', 'إصلاح'],
  ['Turkish dotted and dotless i', 'istanbul kaynakci', 'İstanbul Kaynakçı'],
  ['word order and extra spaces', ' kano  solar ', 'Solar installation Kano'],
])('search ignores %s', (difference, query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test('search requires every word', () => {
  expect(isMatch('solar lahore', 'Solar installation Kano')).toBe(false);
});

test('search reads regular expression syntax as text', () => {
  expect(isMatch('.*', 'Solar installation')).toBe(false);
});
