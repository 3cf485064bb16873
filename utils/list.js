const SEPARATORS = /[,;،؛，、\n]/;

/** Splits text at commas of any script into distinct, trimmed, non-empty items. */
export function parseList(text) {
  const items = text.split(SEPARATORS).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}
