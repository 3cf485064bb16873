/** Constructing an Intl formatter is slow on a phone, so each one is built once. */
function cacheFormats(Format) {
  const formats = new Map();
  return (locale, options) => {
    const key = JSON.stringify([locale, options]);
    if (!formats.has(key)) {
      formats.set(key, new Format(locale, options));
    }
    return formats.get(key);
  };
}

export const getNumberFormat = cacheFormats(Intl.NumberFormat);
export const getDateTimeFormat = cacheFormats(Intl.DateTimeFormat);
