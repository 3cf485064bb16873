import { formatDate, formatErrorCode, formatHijriDate, formatMoney } from './format';
import { activateLanguage, i18n, isolateText } from './i18n';

describe('in English', () => {
  beforeEach(() => activateLanguage('en'));

  test('no other language is loaded', () => {
    expect(i18n.hasResourceBundle('fr', 'translation')).toBe(false);
  });

  test('formatMoney puts the sign first', () => {
    expect(formatMoney(200_00, 'USD', '−')).toBe('−$200.00');
  });

  test('formatDate keeps the calendar date', () => {
    expect(formatDate('2027-01-01')).toBe('Jan 1, 2027');
  });

  test('formatHijriDate uses Umm al-Qura', () => {
    expect(formatHijriDate('2027-01-08')).toBe('30 Rajab 1448');
  });

  test('formatErrorCode has a message for an unknown code', () => {
    expect(formatErrorCode('added_later')).toBe('That did not work. Please try again.');
  });

  test.each(['<b>A & B</b>', '$t(common.save)', '{{name}}', '$&'])(
    'the interpolated value %p stays text',
    (name) => {
      expect(i18n.t('common.greeting', { name })).toBe(`Salam, ${name}`);
    },
  );
});

describe('in Arabic', () => {
  beforeEach(() => activateLanguage('ar'));

  test('a count of two selects the dual', () => {
    expect(i18n.t('wallet.impact.programCount', { count: 2 })).toBe('برنامجان');
  });

  test('isolateText isolates each line', () => {
    expect(isolateText('One.\nTwo.')).toBe('\u2068One.\u2069\n\u2068Two.\u2069');
  });

  test('isolateText orders a sequence of isolates right to left', () => {
    const range = `${isolateText('1')} – ${isolateText('2')}`;

    expect(isolateText(range)).toBe(`\u2067${range}\u2069`);
  });
});
