import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import { fillField, pressButton, pressText, setOnline } from '../../dev/testing/renderApp';
import { renderContractorApp } from '../../dev/testing/renderTrainingApp';
import { buildEnrollment, buildOwnProgram, buildTrainee } from '../../dev/testing/trainingRecords';

const program = buildOwnProgram({ seats: 2, occupiedSeatCount: 1, enrollmentCount: 1 });
const request = buildEnrollment(program, { traineeName: 'Zaïnab Bello' });
const trainee = buildTrainee(program, 2);

async function openEnrollments(...enrollments) {
  const app = await renderContractorApp({ programs: [program], enrollments });
  await pressText('Enrollments');
  return app;
}

test('a waiting request on Home leads to its answer', async () => {
  const { committedOps } = await renderContractorApp({
    programs: [program],
    enrollments: [request],
  });

  await pressText('Zaïnab Bello');
  await pressButton('Accept');

  expect(committedOps).toMatchObject([{ op: 'enrollment.accept', payload: { id: request.id } }]);
});

test('an unsynced acceptance takes the last seat', async () => {
  await openEnrollments(request, buildEnrollment(program));
  await setOnline(false);

  await pressButton('Accept');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByText('All seats are taken.')).toBeOnTheScreen();
});

test('a rejected acceptance frees its seat', async () => {
  const { server } = await openEnrollments(request);
  server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'invalid_transition'));

  await pressButton('Accept');

  expect(screen.getByText(/Seats taken: 1 of 2/)).toBeOnTheScreen();
  expect(screen.getByText('1 change was not saved')).toBeOnTheScreen();
});

test.each([
  ['Reject', 'Rejected', buildEnrollment(program)],
  ['Record a drop-out', 'Withdrawn', trainee],
  ['Graduate', 'Graduated', buildTrainee(program, 3)],
  ['Mark independent', 'Independent', buildTrainee(program, 3, { status: 'graduated' })],
])('%s makes the status %s', async (label, expectedStatus, enrollment) => {
  await openEnrollments(enrollment);
  await pressText('Yusuf Musa');

  await pressButton(label);
  await pressButton(label);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test.each([
  ['Installation', true],
  ['Safety', false],
])('a tap on %s sends completed: %s', async (milestoneId, completed) => {
  const { committedOps } = await openEnrollments(trainee);
  await pressText('Yusuf Musa');

  await pressText(milestoneId);

  expect(committedOps).toMatchObject([{ payload: { id: trainee.id, milestoneId, completed } }]);
});

test("an unsynced milestone counts in the program's completion", async () => {
  await openEnrollments(trainee);
  await setOnline(false);
  await pressText('Yusuf Musa');
  await pressText('Installation');

  await pressButton('Back');
  await pressText('Solar installation');

  expect(screen.getByLabelText('Milestones: 100%')).toBeOnTheScreen();
});

test('a class milestone skips requests, excluded trainees and those who have it', async () => {
  const present = buildEnrollment(program, { status: 'accepted', traineeName: 'Asabe' });
  const absent = buildTrainee(program, 1, { traineeName: 'Hauwa' });
  const { committedOps } = await openEnrollments(request, trainee, present, absent);

  await pressButton('Tick for the whole class');
  await pressText('Mounting');
  await pressText('Hauwa');
  await pressButton('Tick for 1 trainee');

  expect(committedOps).toMatchObject([
    { payload: { id: present.id, milestoneId: 'Mounting', completed: true } },
  ]);
});

test('search ignores case and accents', async () => {
  await openEnrollments(request, trainee);

  await fillField('Search by name', 'ZAINAB');

  expect(screen.getByText('Zaïnab Bello')).toBeOnTheScreen();
  expect(screen.queryByText('Yusuf Musa')).toBeNull();
});

test('a filter shows one group', async () => {
  await openEnrollments(request, trainee);

  await pressText('Trainees 1');

  expect(screen.getByText('Yusuf Musa')).toBeOnTheScreen();
  expect(screen.queryByText('Zaïnab Bello')).toBeNull();
});

test.each([
  ['Call', 'tel:+2348021234501'],
  ['WhatsApp', 'https://wa.me/2348021234501'],
])('%s opens %s', async (label, expectedUrl) => {
  await openEnrollments(trainee);
  await pressText('Yusuf Musa');

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('an empty traineeName reads as a deleted user', async () => {
  await openEnrollments(buildEnrollment(program, { status: 'withdrawn', traineeName: '' }));

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});
