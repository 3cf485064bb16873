import { randomUUID } from 'node:crypto';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CREATED_AT = '2027-01-04T10:00:00Z';

/** @returns {Schemas['User']} */
export function buildUser(overrides) {
  return {
    id: randomUUID(),
    email: 'amina@example.org',
    displayName: 'Amina',
    country: 'US',
    currency: 'USD',
    roles: ['member'],
    paymentReference: 'HF100105',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** @returns {Schemas['BankAccount']} */
export function buildBankAccount(overrides) {
  return {
    id: randomUUID(),
    holderName: 'Amina',
    bankName: 'City Bank',
    country: 'US',
    last4: '3000',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** @returns {Schemas['Deposit']} */
export function buildDeposit(overrides) {
  return {
    id: randomUUID(),
    bankAccountId: null,
    kind: 'zakat',
    amountMinor: 500_00,
    currency: 'USD',
    date: '2027-01-04',
    note: '',
    status: 'recorded',
    reviewNote: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** @returns {Schemas['Allocation']} */
export function buildAllocation(overrides) {
  return {
    id: randomUUID(),
    amountMinor: 200_00,
    currency: 'USD',
    status: 'active',
    createdAt: CREATED_AT,
    returnedAt: null,
    ...overrides,
  };
}

/** @returns {Schemas['Program']} */
export function buildProgram(overrides) {
  return {
    id: randomUUID(),
    contractorUserId: randomUUID(),
    orgName: 'Noor Skills Centre',
    title: 'Solar installation',
    description: 'Install and repair home solar systems.',
    trade: 'solar',
    location: 'Kano',
    skills: ['Wiring'],
    schedule: 'Monday to Thursday',
    startDate: '2027-02-01',
    endDate: '2027-04-30',
    seats: 10,
    milestones: ['Safety', 'Mounting', 'Installation'].map((title, order) => ({
      id: randomUUID(),
      order,
      title,
    })),
    fundingGoalMinor: 1000_00,
    fundedMinor: 0,
    disbursedMinor: 0,
    currency: 'USD',
    status: 'open',
    isCancelled: false,
    occupiedSeatCount: 0,
    enrollmentCount: 0,
    graduateCount: 0,
    independentCount: 0,
    dropoutCount: 0,
    completionPercent: 0,
    createdAt: CREATED_AT,
    publishedAt: CREATED_AT,
    startedAt: null,
    firstDisbursedAt: null,
    closedAt: null,
    ...overrides,
  };
}

/** @returns {Schemas['AuditEntry']} */
export function buildAuditEntry(entity, action, { id, amountMinor = null, currency = null }) {
  return { id: randomUUID(), entity, entityId: id, action, amountMinor, currency, at: CREATED_AT };
}
