import { parsePhoneNumber } from './phone';

test.each([
  ['0301 2345678', 'PK', '+923012345678'],
  ['0092 301 2345678', 'PK', '+923012345678'],
  ['\u202a+92 301 2345678\u202c', 'PK', '+923012345678'],
  ['۰۳۰۱۲۳۴۵۶۷۸', 'PK', '+923012345678'],
  ['০১৮১২-৩৪৫৬৭৮', 'BD', '+8801812345678'],
  ['07911 123456', 'GB', '+447911123456'],
])('parsePhoneNumber reads %p in %s as %s', (text, country, expectedE164) => {
  expect(parsePhoneNumber(text, country)).toEqual({ phoneE164: expectedE164 });
});

test.each([
  ['+92 301 2345678', 'NG', 'country_mismatch'],
  ['+92 301 2345678', 'AQ', 'country_mismatch'],
  ['0301 234', 'PK', 'invalid_phone'],
  ['call me', 'PK', 'invalid_phone'],
])('parsePhoneNumber refuses %p in %s with %s', (text, country, expectedError) => {
  expect(parsePhoneNumber(text, country)).toEqual({ error: expectedError });
});
