import { randomUUID } from 'node:crypto';

import { buildProgram, buildUser } from './records';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CREATED_AT = '2027-01-04T10:00:00Z';

export const CONTRACTOR_USER = buildUser({ displayName: 'Noor', roles: ['contractor'] });
export const BENEFICIARY_USER = buildUser({ displayName: 'Yusuf Musa', roles: ['beneficiary'] });

/** @returns {Schemas['Contractor']} */
export function buildContractor(overrides) {
  return {
    id: randomUUID(),
    userId: CONTRACTOR_USER.id,
    orgName: 'Noor Skills Centre',
    trades: ['solar'],
    city: 'Kano',
    country: 'NG',
    phoneE164: '+2348021234500',
    description: '',
    status: 'approved',
    reviewNote: '',
    submittedAt: CREATED_AT,
    decidedAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a program of CONTRACTOR_USER whose milestone ids are their titles. */
export function buildOwnProgram(overrides) {
  return buildProgram({
    contractorUserId: CONTRACTOR_USER.id,
    milestones: buildProgram().milestones.map((milestone) => ({
      ...milestone,
      id: milestone.title,
    })),
    ...overrides,
  });
}

/** @returns {Schemas['Enrollment']} */
export function buildEnrollment(program, overrides) {
  return {
    id: randomUUID(),
    programId: program.id,
    beneficiaryId: BENEFICIARY_USER.id,
    contractorUserId: program.contractorUserId,
    traineeName: BENEFICIARY_USER.displayName,
    traineePhoneE164: '+2348021234501',
    status: 'requested',
    completedMilestoneIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    trainingStartedAt: null,
    graduatedAt: null,
    independentAt: null,
    ...overrides,
  };
}

/** Returns an enrollment in training that has completed the first completedCount milestones. */
export function buildTrainee(program, completedCount, overrides) {
  return buildEnrollment(program, {
    status: 'in_training',
    completedMilestoneIds: program.milestones.slice(0, completedCount).map(({ id }) => id),
    trainingStartedAt: CREATED_AT,
    ...overrides,
  });
}

/** @returns {Schemas['Application']} */
export function buildApplication(overrides) {
  return {
    id: randomUUID(),
    userId: BENEFICIARY_USER.id,
    householdSize: 5,
    dependants: 3,
    monthlyIncomeMinor: 80_00,
    currency: 'USD',
    circumstances: '',
    circumstanceTags: ['debt'],
    desiredTrade: 'solar',
    phoneE164: '+2348021234501',
    status: 'approved',
    reviewNote: '',
    createdAt: CREATED_AT,
    decidedAt: CREATED_AT,
    reapplyAt: null,
    ...overrides,
  };
}

/** @returns {Schemas['Disbursement']} */
export function buildDisbursement(program, overrides) {
  return {
    id: randomUUID(),
    programId: program.id,
    contractorUserId: program.contractorUserId,
    amountMinor: 300_00,
    currency: 'USD',
    date: '2027-01-04',
    note: '',
    status: 'paid',
    reversalNote: '',
    createdAt: CREATED_AT,
    reversedAt: null,
    ...overrides,
  };
}
