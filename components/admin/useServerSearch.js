import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Returns the typed `query`, and the `search` parameter that follows it once typing pauses. */
export function useServerSearch() {
  const [query, setQuery] = useState('');
  const [search, setSearch] = useState();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(query.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return { query, setQuery, search };
}
