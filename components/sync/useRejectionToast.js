import { useEffect, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectRejectedItems } from '../../store/outboxSlice';
import { selectUserId } from '../../store/sessionSlice';
import { showErrorToast } from '../common/Toast';

/** Shows the server's refusal of an op on whichever screen is open. */
export function useRejectionToast() {
  const userId = useSelector(selectUserId);
  const items = useSelector(selectRejectedItems, shallowEqual);
  const previousRef = useRef({ userId, items });

  useEffect(() => {
    const previous = previousRef.current;
    const newItem = items.find((item) => !previous.items.includes(item));
    if (newItem && previous.userId === userId) {
      showErrorToast({ code: newItem.lastError });
    }
    previousRef.current = { userId, items };
  }, [items, userId]);
}
