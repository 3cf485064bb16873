import { screen } from '@testing-library/react-native';

import { renderBeneficiaryApp } from '../../dev/testing/renderTrainingApp';
import {
  buildApplication,
  buildEnrollment,
  buildOwnProgram,
  buildTrainee,
} from '../../dev/testing/trainingRecords';

const program = buildOwnProgram();

function renderHome(enrollments) {
  return renderBeneficiaryApp({
    applications: [buildApplication()],
    programs: [program],
    enrollments,
  });
}

test.each([
  ['Choose a program', 1, buildEnrollment(program, { status: 'withdrawn' })],
  ['Wait for your seat', 1, buildEnrollment(program)],
  ['Go to your first class', 1, buildEnrollment(program, { status: 'accepted' })],
  ['Installation', 1, buildTrainee(program, 2)],
  ['Wait for your graduation', 1, buildTrainee(program, 3)],
  ['Start earning', 3, buildTrainee(program, 3, { status: 'graduated' })],
  ['You are independent', 4, buildTrainee(program, 3, { status: 'independent' })],
])('Home says "%s" with %i steps done', async (expectedHeading, expectedDoneCount, enrollment) => {
  await renderHome([enrollment]);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: Done$/)).toHaveLength(expectedDoneCount);
});

test('the Application step is not done during the review', async () => {
  await renderBeneficiaryApp({ applications: [buildApplication({ status: 'under_review' })] });

  expect(screen.getByLabelText('Application: Current step')).toBeOnTheScreen();
});

test('the path follows the furthest enrollment, not the newest', async () => {
  await renderHome([
    buildEnrollment(program, { createdAt: '2027-01-07T10:00:00Z' }),
    buildTrainee(program, 3, { status: 'graduated' }),
  ]);

  expect(screen.getByLabelText('Training: Done')).toBeOnTheScreen();
});
