/**
 * @typedef {'notApplied' | 'inReview' | 'rejected' | 'mayReapply' | 'approved'} Eligibility
 *
 * @param {import('../api/schema').components['schemas']['Application']} [application]
 * @returns {Eligibility}
 */
export function getEligibility(application) {
  switch (application?.status) {
    case undefined:
      return 'notApplied';
    case 'approved':
      return 'approved';
    case 'rejected':
      return Date.now() < Date.parse(application.reapplyAt) ? 'rejected' : 'mayReapply';
    default:
      return 'inReview';
  }
}

/** @param {Eligibility} eligibility */
export function canApply(eligibility) {
  return eligibility === 'notApplied' || eligibility === 'mayReapply';
}
