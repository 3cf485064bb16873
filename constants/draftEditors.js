/** The screen that corrects a rejected op. It receives the outbox item as the route param `draft`. */
export const DRAFT_EDITORS = {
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
