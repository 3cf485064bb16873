import { getAccountKey, moveValue, readValue, writeValue } from './storage';

/** At up to 3 bytes a character, this stays under the 2 MB that Android can read from one entry. */
const MAX_OUTBOX_LENGTH = 600_000;

const getOutboxKey = (userId) => getAccountKey(userId, 'outbox');

/** Rejects if the outbox cannot be read: a read error is not an empty outbox. */
export async function readOutbox(userId) {
  return (await readValue(getOutboxKey(userId))) ?? [];
}

export function checkOutboxSize(items) {
  const { length } = JSON.stringify(items);
  if (length > MAX_OUTBOX_LENGTH) {
    throw Object.assign(new Error(`outbox length ${length} exceeds ${MAX_OUTBOX_LENGTH}`), {
      code: 'outbox_full',
    });
  }
}

export function writeOutbox(userId, items) {
  return writeValue(getOutboxKey(userId), items);
}

/** Keeps a corrupt outbox under another key, so that a new one does not overwrite it. */
export function quarantineOutbox(userId) {
  return moveValue(getOutboxKey(userId), getAccountKey(userId, `corruptOutbox:${Date.now()}`));
}
