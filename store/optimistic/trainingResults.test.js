import { randomUUID } from 'node:crypto';

import { applyOps } from './applyOps';
import {
  buildContractor,
  buildEnrollment,
  buildOwnProgram,
  buildTrainee,
  CONTRACTOR_USER,
} from '../../dev/testing/trainingRecords';
import { EMPTY_CACHE } from '../cacheSlice';

const contractor = buildContractor();
const draft = buildOwnProgram({ status: 'draft', publishedAt: null });
const program = buildOwnProgram({
  seats: 4,
  fundedMinor: 200_00,
  occupiedSeatCount: 3,
  enrollmentCount: 4,
  graduateCount: 1,
});
const request = buildEnrollment(program);
const secondRequest = buildEnrollment(program);
const accepted = buildEnrollment(program, { status: 'accepted' });
const trainee = buildTrainee(program, 1);
const finisher = buildTrainee(program, 3);
const graduate = buildTrainee(program, 3, { status: 'graduated' });

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

const RECORDS = {
  ...EMPTY_CACHE.records,
  contractors: indexById([contractor]),
  programs: indexById([program, draft]),
  enrollments: indexById([request, secondRequest, accepted, trainee, finisher, graduate]),
};

function buildItem(op, payload) {
  return { clientId: randomUUID(), op, payload, createdAt: '2027-01-08T12:00:00Z' };
}

const applyItems = (items, records = RECORDS) => applyOps(records, items, CONTRACTOR_USER.id);
const applyOp = (op, payload, records) => applyItems([buildItem(op, payload)], records);

const CHANGING_OPS = [
  ['contractor.update', { id: contractor.id, orgName: 'Noor Academy' }],
  ['program.update', { id: draft.id, title: 'Wiring', milestones: [] }],
  ['program.publish', { id: draft.id }],
  ['program.start', { id: program.id }],
  ['program.close', { id: program.id }],
  ['program.cancel', { id: program.id }],
  ['enrollment.accept', { id: request.id }],
  ['enrollment.reject', { id: request.id }],
  ['enrollment.withdraw', { id: trainee.id }],
  ['enrollment.setMilestone', { id: trainee.id, milestoneId: 'Mounting', completed: true }],
  ['enrollment.setMilestone', { id: trainee.id, milestoneId: 'Safety', completed: false }],
  ['enrollment.graduate', { id: finisher.id }],
  ['enrollment.markIndependent', { id: graduate.id }],
];

test.each([
  ...CHANGING_OPS,
  ['program.create', { title: 'Wiring', milestones: [] }],
  ['application.submit', { householdSize: 4 }],
  ['enrollment.request', { programId: program.id }],
])('%s is idempotent', (op, payload) => {
  const item = buildItem(op, payload);
  const records = applyItems([item]);

  expect(records).not.toEqual(RECORDS);
  expect(applyItems([item], records)).toEqual(records);
});

test.each(CHANGING_OPS)('%s ignores a missing record', (op, payload) => {
  expect(applyOp(op, payload, EMPTY_CACHE.records)).toEqual(EMPTY_CACHE.records);
});

test.each([
  ['accept', request, { occupiedSeatCount: 4, enrollmentCount: 5 }],
  ['reject', request, {}],
  ['withdraw', request, {}],
  ['withdraw', accepted, { occupiedSeatCount: 2, enrollmentCount: 3 }],
  ['withdraw', trainee, { occupiedSeatCount: 2, enrollmentCount: 3, dropoutCount: 1 }],
  ['graduate', finisher, { occupiedSeatCount: 2, graduateCount: 2 }],
  ['markIndependent', graduate, { independentCount: 1 }],
])('enrollment.%s updates the program counts (case %#)', (action, { id }, expectedCounts) => {
  const { programs } = applyOp(`enrollment.${action}`, { id });

  expect(programs[program.id]).toEqual({ ...program, ...expectedCounts });
});

test('two acceptances for the last seat accept the first', () => {
  const { enrollments } = applyItems(
    [request, secondRequest].map(({ id }) => buildItem('enrollment.accept', { id })),
  );

  expect(enrollments[request.id].status).toBe('accepted');
  expect(enrollments[secondRequest.id].status).toBe('requested');
});

test('the first completed milestone starts the training', () => {
  const payload = { id: accepted.id, milestoneId: 'Safety', completed: true };

  expect(applyOp('enrollment.setMilestone', payload).enrollments[accepted.id]).toMatchObject({
    status: 'in_training',
    completedMilestoneIds: ['Safety'],
  });
});

test('a trainee with an open milestone does not graduate', () => {
  expect(applyOp('enrollment.graduate', { id: trainee.id })).toEqual(RECORDS);
});

test('a withdrawal clears the phone number', () => {
  const { enrollments } = applyOp('enrollment.withdraw', { id: trainee.id });

  expect(enrollments[trainee.id].traineePhoneE164).toBe('');
});

test('closing withdraws every enrollment but the graduate', () => {
  const { enrollments } = applyOp('program.close', { id: program.id });

  expect(Object.values(enrollments).filter(({ status }) => status !== 'withdrawn')).toEqual([
    graduate,
  ]);
});

test.each([
  ['program.close', { isCancelled: false, fundedMinor: 200_00 }],
  ['program.cancel', { isCancelled: true, fundedMinor: 0 }],
])('%s ends the program with %j', (op, expected) => {
  expect(applyOp(op, { id: program.id }).programs[program.id]).toMatchObject({
    ...expected,
    status: 'closed',
    occupiedSeatCount: 0,
    dropoutCount: 2,
  });
});

test('a pending registration does not hide the synced one', () => {
  expect(applyOp('contractor.register', { orgName: 'Noor Academy' })).toEqual(RECORDS);
});

test('an approved contractor stays approved after an update', () => {
  const { contractors } = applyOp('contractor.update', { id: contractor.id, orgName: 'Academy' });

  expect(contractors[contractor.id].status).toBe('approved');
});

test('a new orgName reaches the programs', () => {
  const { programs } = applyOp('contractor.update', { id: contractor.id, orgName: 'Academy' });

  expect(programs[program.id].orgName).toBe('Academy');
});
