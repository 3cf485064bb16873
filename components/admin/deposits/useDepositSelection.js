import { useState } from 'react';

/**
 * Holds the selected AdminDeposits across searches, until a review has answered for them.
 *
 * @param {import('../useReview').ReviewResult[]} [reviewResults] Those of the latest review.
 */
export function useDepositSelection(reviewResults) {
  const [items, setItems] = useState([]);
  const [appliedResults, setAppliedResults] = useState(reviewResults);

  const hasDeposit = (id) => items.some(({ deposit }) => deposit.id === id);
  const removeDeposits = (ids) =>
    setItems(items.filter(({ deposit }) => !ids.includes(deposit.id)));
  const addItems = (newItems) =>
    setItems([...items, ...newItems.filter(({ deposit }) => !hasDeposit(deposit.id))]);

  if (reviewResults !== appliedResults) {
    setAppliedResults(reviewResults);
    removeDeposits(reviewResults?.map(({ id }) => id) ?? []);
  }

  return {
    items,
    hasDeposit,
    addItems,
    toggleItem: (item) =>
      hasDeposit(item.deposit.id) ? removeDeposits([item.deposit.id]) : addItems([item]),
    clearItems: () => setItems([]),
  };
}
