/** @typedef {import('../api/schema').components['schemas']['Program']} Program */

/** @param {Program} program */
export function getRemainingGoalMinor(program) {
  return Math.max(0, program.fundingGoalMinor - program.fundedMinor);
}

/**
 * Predicts the server's refusal of an allocation, so that the form can show it offline.
 *
 * @param {Program} program
 * @param {number} availableMinor The member's balance in the program's currency.
 * @returns {string | undefined} An error code.
 */
export function findAllocationError(program, availableMinor, amountMinor) {
  if (program.status !== 'open') {
    return 'program_not_open';
  }
  if (amountMinor > availableMinor) {
    return 'insufficient_balance';
  }
  const remainingMinor = getRemainingGoalMinor(program);
  if (remainingMinor === 0) {
    return 'goal_reached';
  }
  return amountMinor > remainingMinor ? 'exceeds_remaining_goal' : undefined;
}
