import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAppForm } from '../../hooks/useAppForm';
import { formatErrorCode } from '../../locales/format';
import { sendAdminOps } from '../../store/admin/adminOps';
import { selectUserId } from '../../store/sessionSlice';
import { selectIsOnline } from '../../store/syncSlice';

/**
 * Sends a reviewer's ops. An unchanged submission keeps its clientId, so a retry is one write. So does
 * a changed creation, so one form never creates two records.
 */
export function useAdminOps() {
  const dispatch = useDispatch();
  const lastRequestsRef = useRef(new Map());

  function buildRequest(op, payload) {
    const lastRequests = lastRequestsRef.current;
    const key = `${op}:${payload.id}`;
    const lastRequest = lastRequests.get(key);
    const isCreation = payload.id === undefined;
    const isRetry =
      lastRequest &&
      (isCreation || JSON.stringify(lastRequest.payload) === JSON.stringify(payload));
    lastRequests.set(key, { clientId: isRetry ? lastRequest.clientId : randomUUID(), op, payload });
    return lastRequests.get(key);
  }

  /** Resolves to one `{record}` or `{error}` per payload. */
  function sendOps(op, payloads) {
    return dispatch(sendAdminOps(payloads.map((payload) => buildRequest(op, payload))));
  }

  /** Resolves to the op's record, and throws its rejection. */
  async function sendOp(op, payload) {
    const [{ record, error }] = await sendOps(op, [payload]);
    if (error) {
      throw error;
    }
    return record;
  }

  return { sendOp, sendOps };
}

/**
 * `useAppForm` with `sendOp`, which also shows a rejection beside the field that caused it.
 * `isOutcomeUnknown` is true after a failure that does not tell whether the op was committed.
 */
export function useAdminForm(defaultValues) {
  const form = useAppForm(defaultValues);
  const adminOps = useAdminOps();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  async function sendOp(op, payload) {
    try {
      const record = await adminOps.sendOp(op, payload);
      form.markSaved();
      return record;
    } catch (error) {
      setIsOutcomeUnknown(!error.isRejection);
      if (error.field in defaultValues) {
        form.setError(error.field, { message: formatErrorCode(error.code) });
      }
      throw error;
    }
  }

  return { ...form, sendOp, isOutcomeUnknown };
}

/** Returns why the reviewer cannot act now on a record that belongs to ownerId, if they cannot. */
export function useDisabledReason(ownerId) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const userId = useSelector(selectUserId);
  if (!isOnline) {
    return t('errors.offline');
  }
  return ownerId === userId ? t('errors.conflict_of_interest') : undefined;
}
