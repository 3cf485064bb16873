import { getAccountKey, moveValue, readValue, writeValue } from './storage';

const getOutboxKey = (userId) => getAccountKey(userId, 'outbox');

/** Rejects if the outbox cannot be read: a read error is not an empty outbox. */
export async function readOutbox(userId) {
  return (await readValue(getOutboxKey(userId))) ?? [];
}

export function writeOutbox(userId, items) {
  return writeValue(getOutboxKey(userId), items);
}

/** Keeps a corrupt outbox under another key, so that a new one does not overwrite it. */
export function quarantineOutbox(userId) {
  return moveValue(getOutboxKey(userId), getAccountKey(userId, `corruptOutbox:${Date.now()}`));
}
