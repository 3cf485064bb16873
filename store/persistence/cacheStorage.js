import { EMPTY_CACHE } from '../cacheSlice';
import {
  getAccountKey,
  listKeys,
  readValue,
  readValues,
  removeKeys,
  writeValue,
  writeValues,
} from './storage';

// An Android entry holds about 2 MB, so each entity is stored in 16 chunks, by the last hex digit
// of the record's id. The chunks count only while the cursor, which is written last, exists.
const getChunkName = (id) => id.slice(-1);
const getChunkPrefix = (userId) => getAccountKey(userId, 'cache:chunk:');
const getCursorKey = (userId) => getAccountKey(userId, 'cache:cursor');

/** @returns {Promise<import('../cacheSlice').Cache>} */
export async function readCache(userId) {
  const position = await readValue(getCursorKey(userId));
  if (!position) {
    return EMPTY_CACHE;
  }
  const records = Object.fromEntries(
    Object.keys(EMPTY_CACHE.records).map((entity) => [entity, {}]),
  );
  for (const chunk of await readValues(await listKeys(getChunkPrefix(userId)))) {
    for (const record of chunk.records) {
      records[chunk.entity][record.id] = record;
    }
  }
  return { ...position, records };
}

/**
 * Writes the chunks that hold changedIds, then the cursor.
 *
 * @param {import('../cacheSlice').Cache} cache
 * @param {Record<string, string[]>} changedIds The ids that were written or deleted, by entity.
 */
export async function writeCache(userId, { records, ...position }, changedIds) {
  const entries = Object.entries(changedIds).flatMap(([entity, ids]) => {
    const chunks = new Map(ids.map((id) => [getChunkName(id), { entity, records: [] }]));
    for (const record of Object.values(records[entity])) {
      chunks.get(getChunkName(record.id))?.records.push(record);
    }
    return [...chunks].map(([name, chunk]) => [
      `${getChunkPrefix(userId)}${entity}:${name}`,
      chunk,
    ]);
  });
  await writeValues(entries);
  await writeValue(getCursorKey(userId), position);
}

export async function clearCache(userId) {
  await removeKeys(getCursorKey(userId));
  await removeKeys(getChunkPrefix(userId));
}
