import { givingResults } from './givingResults';
import { trainingResults } from './trainingResults';
import { userResults } from './userResults';
import { walletResults } from './walletResults';

/**
 * An optimistic result shows what an op will do. It must change nothing if the records already
 * show that, because a sync can deliver a record while its op is still in the outbox. Its target
 * may also be missing.
 *
 * @typedef {(view: ReturnType<createRecordView>, item: import('../outboxSlice').OutboxItem) => void} OptimisticResult
 * @type {Record<string, OptimisticResult>}
 */
const optimisticResults = {
  ...userResults,
  ...walletResults,
  ...trainingResults,
  ...givingResults,
};

/** A copy-on-write view: an entity that no op touches keeps its identity. */
function createRecordView(baseRecords, userId) {
  const records = { ...baseRecords };

  function getWritableEntity(entity) {
    if (records[entity] === baseRecords[entity]) {
      records[entity] = { ...baseRecords[entity] };
    }
    return records[entity];
  }

  /** Adds record unless its id exists, and returns whether it did. */
  function insert(entity, record) {
    const isNew = !(record.id in records[entity]);
    if (isNew) {
      getWritableEntity(entity)[record.id] = record;
    }
    return isNew;
  }

  function update(entity, id, changes) {
    if (id in records[entity]) {
      getWritableEntity(entity)[id] = { ...records[entity][id], ...changes };
    }
  }

  function remove(entity, id) {
    delete getWritableEntity(entity)[id];
  }

  /** Adds the audit entry that the server will write for item, under the item's clientId. */
  function appendAuditEntry(item, entity, action, { id, amountMinor = null, currency = null }) {
    insert('auditEntries', {
      id: item.clientId,
      actorId: userId,
      entity,
      entityId: id,
      action,
      amountMinor,
      currency,
      at: item.createdAt,
    });
  }

  return { records, userId, insert, update, remove, appendAuditEntry };
}

/**
 * Overlays the optimistic results of items on baseRecords.
 *
 * @returns {import('../cacheSlice').Records}
 */
export function applyOps(baseRecords, items, userId) {
  const view = createRecordView(baseRecords, userId);
  for (const item of items) {
    optimisticResults[item.op]?.(view, item);
  }
  return view.records;
}
