import { useDeferredValue, useMemo, useState } from 'react';

import { createSearchMatcher, normalizeSearchText } from '../utils/search';

/**
 * Filters records by a typed query.
 *
 * @param {(record: object) => string} getSearchText Must keep its identity between renders.
 */
export function useSearch(records, getSearchText) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const searchTexts = useMemo(
    () => records.map((record) => normalizeSearchText(getSearchText(record))),
    [getSearchText, records],
  );
  const matches = useMemo(() => {
    const isMatch = createSearchMatcher(deferredQuery);
    return records.filter((record, index) => isMatch(searchTexts[index]));
  }, [deferredQuery, records, searchTexts]);

  return { query, setQuery, matches };
}
