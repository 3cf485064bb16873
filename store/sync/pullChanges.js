import { fetchSyncPages } from '../../api/syncApi';
import { cacheReplaced, EMPTY_CACHE } from '../cacheSlice';
import { selectOutbox } from '../outboxSlice';
import { clearCache, writeCache } from '../persistence/cacheStorage';

const isCommitted = (item) => item.status === 'committed';

/** Applies pages to baseRecords. An entity with no change keeps its identity, and so its selectors' results. */
function mergePages(baseRecords, pages) {
  const records = { ...baseRecords };
  const changedIds = {};
  for (const entity of Object.keys(baseRecords)) {
    const writtenRecords = pages.flatMap((page) => page.records[entity] ?? []);
    const deletions = pages.flatMap((page) =>
      page.deleted.filter((deletion) => deletion.entity === entity),
    );
    if (writtenRecords.length + deletions.length > 0) {
      const recordsById = { ...baseRecords[entity] };
      writtenRecords.forEach((record) => (recordsById[record.id] = record));
      deletions.forEach(({ id }) => delete recordsById[id]);
      records[entity] = recordsById;
      changedIds[entity] = [...writtenRecords, ...deletions].map(({ id }) => id);
    }
  }
  return { records, changedIds };
}

/**
 * Applies the server's changes as one unit, then removes the committed items from the outbox,
 * since the cache now holds their records.
 *
 * @returns {Promise<boolean>} Whether items were queued again.
 */
export async function pullChanges(scope) {
  const { cursor, records: cachedRecords } = scope.getState().cache;
  const pages = await fetchSyncPages(scope.apiClient, cursor);
  const { resetRequired } = pages[0];
  const hasCommittedItems = selectOutbox(scope.getState()).some(isCommitted);

  if (resetRequired && hasCommittedItems) {
    // A restored database may lack them. If it has them, repeating them changes nothing.
    await scope.updateOutbox((items) =>
      items.map((item) => (isCommitted(item) ? { ...item, status: 'pending' } : item)),
    );
  }

  const { records, changedIds } = mergePages(
    resetRequired ? EMPTY_CACHE.records : cachedRecords,
    pages,
  );
  const cache = { records, cursor: pages.at(-1).cursor, syncedAt: new Date().toISOString() };
  await scope.writeExclusively(async () => {
    if (resetRequired || cursor === null) {
      await clearCache(scope.userId);
    }
    await writeCache(scope.userId, cache, changedIds);
    scope.dispatch(cacheReplaced(cache));
  });

  if (hasCommittedItems) {
    await scope.updateOutbox((items) => items.filter((item) => !isCommitted(item)));
  }
  return resetRequired && hasCommittedItems;
}
