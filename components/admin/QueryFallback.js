import { ErrorState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';

/**
 * Stands for data that is loading or has failed. Other props go to Skeleton.
 *
 * @param {{state: ReturnType<import('./useQueryState').useQueryState>}} props
 */
export function QueryFallback({ state, ...skeletonProps }) {
  return state.errorCode ? (
    <ErrorState errorCode={state.errorCode} onRetry={state.refresh} />
  ) : (
    <Skeleton {...skeletonProps} />
  );
}
