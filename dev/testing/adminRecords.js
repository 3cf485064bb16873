import { randomUUID } from 'node:crypto';

import { buildDeposit } from './records';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CREATED_AT = '2027-01-04T10:00:00Z';

/** @returns {Schemas['Contact']} */
export function buildContact(overrides) {
  return {
    id: randomUUID(),
    displayName: 'Yusuf Musa',
    email: 'yusuf@example.org',
    country: 'NG',
    paymentReference: 'HF100202',
    isDeleted: false,
    ...overrides,
  };
}

/** @returns {Schemas['AdminContractor']} */
export function buildAdminContractor(overrides, user = buildContact()) {
  const contractor = {
    id: randomUUID(),
    userId: user.id,
    orgName: 'Sitara Workshop',
    trades: ['tailoring'],
    city: 'Lahore',
    country: 'PK',
    phoneE164: '+923012345678',
    description: 'A sewing school.',
    status: 'pending',
    reviewNote: '',
    submittedAt: CREATED_AT,
    decidedAt: null,
    ...overrides,
  };
  return { contractor, user };
}

/** @returns {Schemas['AdminApplication']} */
export function buildAdminApplication(overrides, user = buildContact()) {
  const application = {
    id: randomUUID(),
    userId: user.id,
    householdSize: 5,
    monthlyIncomeMinor: 80_00,
    currency: 'USD',
    dependants: 3,
    circumstances: 'The factory closed.',
    circumstanceTags: ['unemployed'],
    desiredTrade: 'solar',
    phoneE164: '+2348021234567',
    status: 'under_review',
    reviewNote: '',
    createdAt: CREATED_AT,
    decidedAt: null,
    reapplyAt: null,
    ...overrides,
  };
  return { application, user };
}

/** @returns {Schemas['AdminDeposit']} */
export function buildAdminDeposit(overrides) {
  return { deposit: buildDeposit({ reviewedAt: null, ...overrides }), user: buildContact() };
}

/** @returns {Schemas['Overview']} */
export function buildOverview(overrides) {
  return {
    currency: 'USD',
    currencies: ['KWD', 'USD'],
    recorded: { zakatMinor: 900_00, sadaqahMinor: 100_50 },
    received: { zakatMinor: 700_00, sadaqahMinor: 50_25 },
    unallocatedMinor: 400_50,
    allocatedMinor: 600_00,
    disbursedMinor: 250_00,
    donatedMinor: 75_00,
    months: [{ month: '2027-01-01', recordedMinor: 1000_50, receivedMinor: 750_25 }],
    funnel: {
      applicantCount: 20,
      eligibleCount: 15,
      enrolledCount: 9,
      graduateCount: 4,
      independentCount: 2,
    },
    ...overrides,
  };
}
