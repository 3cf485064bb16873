import { QueryFallback } from './QueryFallback';
import { ListScreen } from '../screen/ListScreen';

/**
 * A paged list with its loading, error and offline states. Other props go to ListScreen.
 *
 * @param {{list: ReturnType<import('./useAdminList').useAdminList>}} props
 */
export function AdminListScreen({ list, emptyState, ...screenProps }) {
  const nextPageState = { errorCode: list.nextPageErrorCode, refresh: list.loadNextPage };
  return (
    <ListScreen
      items={list.items}
      emptyState={list.isLoaded ? emptyState : <QueryFallback state={list} />}
      listFooter={list.hasNextPage && <QueryFallback state={nextPageState} rowCount={1} />}
      onRefresh={list.refresh}
      onEndReached={list.hasNextPage && !list.nextPageErrorCode ? list.loadNextPage : undefined}
      {...screenProps}
    />
  );
}
