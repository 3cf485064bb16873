import { randomUUID } from 'node:crypto';

import { createUser, signInThroughApi } from './apiUser';

/** Creates an approved contractor with one open program, and resolves to both. */
export async function createOpenProgram(server, login, { seats, milestoneTitles }) {
  const reviewer = await signInThroughApi(server, 'reviewer');
  const contractor = await createUser(server, login, 'contractor');
  const registration = await contractor.sendOp('contractor.register', {
    orgName: 'Clay House',
    trades: ['Pottery'],
    city: 'Dearborn',
    country: 'US',
    phoneE164: '+12025550123',
    description: '',
  });
  await reviewer.sendOp('contractor.review', { id: registration.id, decision: 'approved' });
  const draft = await contractor.sendOp('program.create', {
    title: 'Pottery for market',
    description: '',
    trade: 'Pottery',
    location: 'Dearborn',
    startDate: '2030-02-01',
    endDate: '2030-04-30',
    seats,
    fundingGoalMinor: 1000_00,
    currency: 'USD',
    milestones: milestoneTitles.map((title) => ({ id: randomUUID(), title })),
  });
  return { contractor, program: await contractor.sendOp('program.publish', { id: draft.id }) };
}

/** Creates an approved beneficiary per login, and resolves to their requests for program. */
export async function createRequests(server, program, logins) {
  const reviewer = await signInThroughApi(server, 'reviewer');
  const requests = [];
  for (const login of logins) {
    const beneficiary = await createUser(server, login, 'beneficiary');
    const application = await beneficiary.sendOp('application.submit', {
      householdSize: 4,
      dependants: 2,
      monthlyIncomeMinor: 0,
      currency: 'USD',
      circumstances: '',
      desiredTrade: program.trade,
    });
    await reviewer.sendOp('application.review', { id: application.id, decision: 'approved' });
    requests.push(await beneficiary.sendOp('enrollment.request', { programId: program.id }));
  }
  return requests;
}
