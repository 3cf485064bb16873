const DRAFT_EDITORS = {
  'allocation.create': 'AllocationAmount',
  'application.submit': 'Application',
  'bankAccount.create': 'AddBankAccount',
  'contractor.register': 'ContractorRegistration',
  'contractor.update': 'ContractorRegistration',
  'deposit.create': 'RecordDeposit',
  'donation.record': 'RecordDonation',
  'program.create': 'ProgramEditor',
  'program.update': 'ProgramEditor',
  'supportMessage.create': 'Support',
  'user.update': 'Profile',
  'volunteerSignup.create': 'Volunteer',
};

const PROGRAM_ERROR_CODES = ['goal_reached', 'program_not_open'];

/**
 * Returns the screen that can correct a rejected outbox item, if any. The screen receives the item as
 * the route param `draft`.
 */
export function findDraftEditor({ op, lastError }) {
  if (op === 'allocation.create' && PROGRAM_ERROR_CODES.includes(lastError)) {
    return 'Allocate';
  }
  return lastError === 'project_not_live' ? undefined : DRAFT_EDITORS[op];
}
