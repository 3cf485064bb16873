import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { enqueueOps } from '../store/outbox';

/**
 * react-hook-form's `useForm`, plus saving through the outbox.
 *
 * @param {object} defaultValues
 * @param {import('../store/outboxSlice').OutboxItem} [draft] The rejected item that saving replaces.
 */
export function useAppForm(defaultValues, draft) {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues });
  const lastRequestRef = useRef(null);
  const isSavedRef = useRef(false);

  /** Returns the same id while payload is unchanged, so a double tap or a retry is one write. */
  function getClientId(payload) {
    const payloadJson = JSON.stringify(payload);
    if (lastRequestRef.current?.payloadJson !== payloadJson) {
      lastRequestRef.current = { payloadJson, clientId: randomUUID() };
    }
    return lastRequestRef.current.clientId;
  }

  /** Lets the screen close without asking whether to discard its input. */
  function markSaved() {
    isSavedRef.current = true;
  }

  /** Resolves once the op is on disk, to its clientId: the id of the record that it creates. */
  async function saveOp(op, payload) {
    const clientId = getClientId(payload);
    await dispatch(enqueueOps([{ clientId, op, payload }], draft?.clientId));
    markSaved();
    return clientId;
  }

  return { ...form, getClientId, markSaved, saveOp, getIsSaved: () => isSavedRef.current };
}
