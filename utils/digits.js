const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Unicode encodes each script's digits as a contiguous run that starts at zero. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
}

/** Converts digits of any script to ASCII, and removes direction marks and outer whitespace. */
export function normalizeDigits(text) {
  return text.replace(INVISIBLE_MARKS, '').replace(NON_ASCII_DIGITS, getDigitValue).trim();
}
