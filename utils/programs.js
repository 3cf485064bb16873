/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @param {Schemas['Program']} program */
export function isProgramActive({ status }) {
  return status === 'open' || status === 'running';
}

/** @param {Schemas['Program']} program */
export function hasFreeSeat({ occupiedSeatCount, seats }) {
  return occupiedSeatCount < seats;
}

/**
 * Returns the error code with which the server would refuse to publish program, if any.
 *
 * @param {Schemas['Program']} program
 */
export function findPublishErrorCode(program, isContractorApproved) {
  if (!isContractorApproved) {
    return 'contractor_not_approved';
  }
  if (program.milestones.length === 0) {
    return 'milestone_required';
  }
  return program.seats === 0 ? 'seats_required' : undefined;
}
