import { readdirSync, readFileSync } from 'node:fs';

import 'intl-pluralrules';
import { parse } from 'yaml';

import { translationLoaders } from './translationLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';
const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'hooks',
  'locales',
  'navigation',
  'screens',
  'services',
  'store',
];

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const loadTexts = (language) => Object.fromEntries(flattenTexts(translationLoaders[language]()));
const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

const englishTexts = loadTexts('en');
const englishKeys = Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, ''));

/** Returns a pattern for each key in a `t()` call. An interpolation matches any part of a key. */
function listUsedKeyPatterns() {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  const keys = [...source.matchAll(/\bt\(\s*\[?(['`])(.+?)\1/g)].map((match) => match[2]);
  return [...new Set(keys)].map(
    (key) => new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '.+')}($|\\.)`),
  );
}

describe('English', () => {
  const usedKeyPatterns = listUsedKeyPatterns();

  test('has every key that the code uses', () => {
    expect(
      usedKeyPatterns.filter((pattern) => !englishKeys.some((key) => pattern.test(key))),
    ).toEqual([]);
  });

  test('has no unused key', () => {
    expect(
      englishKeys.filter((key) => !usedKeyPatterns.some((pattern) => pattern.test(key))),
    ).toEqual([]);
  });

  test('is never looked up by a key that starts with an interpolation', () => {
    expect(usedKeyPatterns.filter((pattern) => pattern.source.startsWith('^.+'))).toEqual([]);
  });

  test('has a message for every server error code', () => {
    const { ErrorCode } = parse(readFileSync('server/openapi.yaml', 'utf8')).components.schemas;

    expect(ErrorCode.enum.filter((code) => !englishTexts[`errors.${code}`])).toEqual([]);
  });
});

describe.each(Object.keys(translationLoaders))('language %s', (language) => {
  const texts = loadTexts(language);
  const pluralRules = new Intl.PluralRules(language);

  /** A form that only one count selects, such as the Arabic dual, may omit the number. */
  function mayOmitCount(key) {
    const category = key.match(PLURAL_SUFFIX)?.[1];
    const counts = Array.from({ length: 200 }, (_, count) => count);
    return (
      category !== undefined &&
      counts.filter((count) => pluralRules.select(count) === category).length === 1
    );
  }

  test('has exactly the English keys, in its own plural forms', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the English placeholders', () => {
    const changedKeys = Object.keys(texts).filter((key) => {
      const suffix = mayOmitCount(key) ? COUNT_PLACEHOLDER : '';
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        listPlaceholders(texts[key] + suffix).join() !==
        listPlaceholders(englishText + suffix).join()
      );
    });

    expect(changedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });
});
