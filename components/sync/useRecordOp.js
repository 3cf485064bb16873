import { useDispatch } from 'react-redux';

import { enqueueOp } from '../../store/outbox';
import { showSuccessToast } from '../common/Toast';

/** Returns a function that queues an op whose whole payload is id, and then shows a toast. */
export function useRecordOp(id) {
  const dispatch = useDispatch();
  return async function saveOp(op, successMessage) {
    await dispatch(enqueueOp(op, { id }));
    showSuccessToast(successMessage);
  };
}
