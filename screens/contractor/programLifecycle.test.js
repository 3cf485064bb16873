import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressText } from '../../dev/testing/renderApp';
import { renderContractorApp } from '../../dev/testing/renderTrainingApp';
import {
  buildContractor,
  buildDisbursement,
  buildOwnProgram,
  buildTrainee,
} from '../../dev/testing/trainingRecords';

const DRAFT = { status: 'draft', publishedAt: null };

async function openProgram(program, otherRecords) {
  const app = await renderContractorApp({ programs: [program], ...otherRecords });
  await pressText('Solar installation');
  return app;
}

test('the detail screen of an own program leads to its management', async () => {
  await renderContractorApp({ programs: [buildOwnProgram({ fundedMinor: 400_00 })] });
  await openTab('Programs');
  await pressText('Solar installation');

  await pressButton('Manage');

  expect(screen.getByLabelText('Funds raised: $400.00')).toBeOnTheScreen();
});

test.each([
  ['Publish', DRAFT, 'Open'],
  ['Start program', {}, 'Running'],
  ['Close program', { status: 'running' }, 'Closed'],
  ['Cancel program', {}, 'Cancelled'],
])('%s changes the status once confirmed', async (label, overrides, expectedStatus) => {
  await openProgram(buildOwnProgram(overrides));

  await pressButton(label);
  expect(screen.queryByText(expectedStatus)).toBeNull();
  await pressButton(label);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test.each([
  ["The provider's registration is not approved.", {}, 'pending'],
  ['Add at least one milestone.', { milestones: [] }, 'approved'],
  ['Add at least one seat.', { seats: 0 }, 'approved'],
])('Publish is disabled with the reason: %s', async (expectedReason, overrides, status) => {
  await openProgram(buildOwnProgram({ ...DRAFT, ...overrides }), {
    contractors: [buildContractor({ status })],
  });

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('cancelling states the amount that is returned', async () => {
  await openProgram(buildOwnProgram({ fundedMinor: 400_00 }));

  await pressButton('Cancel program');

  expect(screen.getByText('$400.00 goes back to the members who gave it.')).toBeOnTheScreen();
});

test('a program with a disbursement cannot be cancelled', async () => {
  await openProgram(buildOwnProgram({ fundedMinor: 400_00, disbursedMinor: 100_00 }));

  expect(screen.getByRole('button', { name: 'Cancel program' })).toBeDisabled();
});

describe('closing', () => {
  const program = buildOwnProgram({ status: 'running' });
  const finisher = buildTrainee(program, 3);
  const enrollments = [finisher, buildTrainee(program, 1)];

  test('first graduates the trainees who finished', async () => {
    const { committedOps } = await openProgram(program, { enrollments });

    await pressButton('Close program');
    await pressButton('Close program');

    expect(committedOps).toMatchObject([
      { op: 'enrollment.graduate', payload: { id: finisher.id } },
      { op: 'program.close' },
    ]);
  });

  test('withdraws them too if the offer is declined', async () => {
    const { committedOps } = await openProgram(program, { enrollments });
    await pressButton('Close program');

    await pressText('First graduate those who finished');
    expect(screen.getByText('People who will be withdrawn: 2')).toBeOnTheScreen();
    await pressButton('Close program');

    expect(committedOps).toMatchObject([{ op: 'program.close' }]);
  });
});

test("lists a program's disbursements and what is still unpaid", async () => {
  const program = buildOwnProgram({ fundedMinor: 400_00, disbursedMinor: 300_00 });
  await openProgram(program, {
    disbursements: [
      buildDisbursement(program, { note: 'First term' }),
      buildDisbursement(buildOwnProgram(), { note: 'Other program' }),
    ],
  });

  await pressText('Payments from the charity');

  expect(screen.getByLabelText('Not yet paid: $100.00')).toBeOnTheScreen();
  expect(screen.getByText('First term')).toBeOnTheScreen();
  expect(screen.queryByText('Other program')).toBeNull();
});
