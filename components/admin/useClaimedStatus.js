import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDisabledReason } from './useAdminOps';
import { sendAdminOps } from '../../store/admin/adminOps';
import { showErrorToast } from '../common/Toast';

/**
 * Claims a submitted application, and returns its status.
 *
 * @param {import('../../api/schema').components['schemas']['Application']} application
 */
export function useClaimedStatus({ id, userId, status: initialStatus }) {
  const dispatch = useDispatch();
  const [clientId] = useState(() => randomUUID());
  const [status, setStatus] = useState(initialStatus);
  const disabledReason = useDisabledReason(userId);
  const isClaimable = status === 'submitted' && !disabledReason;

  useEffect(() => {
    if (isClaimable) {
      dispatch(sendAdminOps([{ clientId, op: 'application.claim', payload: { id } }])).then(
        ([{ error }]) => (error ? showErrorToast(error) : setStatus('under_review')),
        showErrorToast,
      );
    }
  }, [clientId, dispatch, id, isClaimable]);

  return status;
}
