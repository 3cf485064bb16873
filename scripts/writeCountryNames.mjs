// Writes locales/countries/ from Node's copy of the Unicode CLDR. The output varies with the Node
// version, so this is not part of `npm run generate`.
import { readFileSync, writeFileSync } from 'node:fs';

const readKeys = (filePath) => Object.keys(JSON.parse(readFileSync(filePath, 'utf8')));

const countries = readKeys('constants/countryCurrencies.json');
for (const language of readKeys('constants/languages.json')) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const names = Object.fromEntries(countries.map((country) => [country, displayNames.of(country)]));
  writeFileSync(`locales/countries/${language}.json`, `${JSON.stringify(names, null, 2)}\n`);
}
