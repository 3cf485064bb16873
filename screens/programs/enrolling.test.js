import { screen } from '@testing-library/react-native';

import { buildProgram } from '../../dev/testing/records';
import { openTab, pressButton, pressText } from '../../dev/testing/renderApp';
import { renderBeneficiaryApp } from '../../dev/testing/renderTrainingApp';
import { buildApplication, buildTrainee } from '../../dev/testing/trainingRecords';

const program = buildProgram();

async function openProgram(records) {
  const app = await renderBeneficiaryApp({
    programs: [program],
    applications: [buildApplication()],
    ...records,
  });
  await openTab('Programs');
  await pressText('Solar installation');
  return app;
}

test.each([
  [/once your application is approved/, { applications: [] }],
  [/is under review/, { applications: [buildApplication({ status: 'submitted' })] }],
  [
    /apply again from Feb/,
    { applications: [buildApplication({ status: 'rejected', reapplyAt: '2027-02-03T10:00:00Z' })] },
  ],
  [/finished this program/, { enrollments: [buildTrainee(program, 3, { status: 'graduated' })] }],
])('Enroll is disabled with the reason %s', async (expectedReason, records) => {
  await openProgram(records);

  expect(screen.getByRole('button', { name: 'Enroll' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('Enroll states the consent before it sends anything', async () => {
  const { committedOps } = await openProgram();

  await pressButton('Enroll');

  expect(screen.getByText('You let the charity pay Noor Skills Centre for you.')).toBeOnTheScreen();
  expect(screen.getByText(/will see your name and phone number/)).toBeOnTheScreen();
  expect(committedOps).toEqual([]);
});

test('agreeing requests the enrollment', async () => {
  const { committedOps } = await openProgram();

  await pressButton('Enroll');
  await pressButton('Agree and enroll');

  expect(committedOps).toMatchObject([
    { op: 'enrollment.request', payload: { programId: program.id } },
  ]);
  expect(screen.getByText('Requested')).toBeOnTheScreen();
});

test('a trainee who withdraws may enroll again', async () => {
  await openProgram({ enrollments: [buildTrainee(program, 1)] });

  await pressButton('Withdraw');
  await pressButton('Withdraw');

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enroll' })).toBeEnabled();
});
