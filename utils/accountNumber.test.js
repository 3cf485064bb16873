import { parseAccountNumber } from './accountNumber';

test.each([
  ['DE89 3704 0044 0532 0130 00', '3000'],
  ['de89 3704 0044 0532 0130 00 ', '3000'],
  ['IBAN: DE89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000', '3000'],
  ['DE٨٩ ٣٧٠٤ ٠٠٤٤ ٠٥٣٢ ٠١٣٠ ٠٠', '3000'],
  ['0123-4567-0089', '0089'],
  ['০১২৩৪৫৬৭', '4567'],
])('parseAccountNumber reduces %p to %p', (text, expectedLast4) => {
  expect(parseAccountNumber(text)).toEqual({ last4: expectedLast4 });
});

test.each([
  ['DE88 3704 0044 0532 0130 00', 'invalid_checksum'],
  ['DE89 3704 0044 0532 0130 0', 'invalid_checksum'],
  ['123', 'invalid_account_number'],
  ['my savings', 'invalid_account_number'],
])('parseAccountNumber refuses %p with %s', (text, expectedError) => {
  expect(parseAccountNumber(text)).toEqual({ error: expectedError });
});
