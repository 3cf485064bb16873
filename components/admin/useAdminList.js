import { useMemo, useState } from 'react';

import { useQueryState } from './useQueryState';
import { useListRecordsInfiniteQuery } from '../../api/adminApi';

/** Loads the pages of `/admin/<path>`, for an AdminListScreen. */
export function useAdminList(path, params) {
  const query = useListRecordsInfiniteQuery({ path, params });
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  // The failure of a further page leaves the loaded ones valid.
  const { data, errorCode, refresh } = useQueryState({
    ...query,
    isError: query.isError && !isFetchNextPageError,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  return {
    items,
    errorCode,
    refresh,
    isLoaded: data !== undefined,
    hasNextPage: data !== undefined && hasNextPage,
    nextPageErrorCode: isFetchNextPageError ? query.error.code : undefined,
    loadNextPage: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}

/** A list that switches between its pending and decided items, for a QueueScreen. */
export function useQueue(path, params) {
  const [queue, setQueue] = useState('pending');
  return { ...useAdminList(path, { ...params, queue }), queue, setQueue };
}
