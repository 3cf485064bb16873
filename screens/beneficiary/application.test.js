import { screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import { fillField, openTab, pressButton, pressText, setOnline } from '../../dev/testing/renderApp';
import { advanceSteps, renderBeneficiaryApp } from '../../dev/testing/renderTrainingApp';
import { buildApplication } from '../../dev/testing/trainingRecords';

async function answerQuestions() {
  await pressButton('Apply');
  await fillField('People in your home', '٥');
  await advanceSteps(1);
  await pressButton('One more');
  await advanceSteps(1);
  await fillField('Monthly income', '0');
  await advanceSteps(1);
  await pressText('No work');
  await advanceSteps(1);
  await pressText('Tailoring');
  await advanceSteps(1);
  await fillField('Phone number', '(202) 555-0123');
  await advanceSteps(1);
}

function renderRejection(reapplyDate) {
  const application = buildApplication({
    status: 'rejected',
    rejectionReason: 'unreachable',
    reviewNote: 'We called twice.',
    reapplyAt: reapplyDate.toISOString(),
  });
  return renderBeneficiaryApp({ applications: [application] });
}

test('shows a summary before anything is sent', async () => {
  const { committedOps } = await renderBeneficiaryApp();

  await answerQuestions();

  expect(screen.getByText('No work')).toBeOnTheScreen();
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
  expect(committedOps).toEqual([]);
});

test('submits the answers', async () => {
  const { committedOps } = await renderBeneficiaryApp();
  await answerQuestions();

  await pressButton('Send application');

  expect(committedOps[0].payload).toEqual({
    householdSize: 5,
    dependants: 1,
    monthlyIncomeMinor: 0,
    currency: 'USD',
    circumstanceTags: ['unemployed'],
    circumstances: '',
    desiredTrade: 'tailoring',
    phoneE164: '+12025550123',
  });
  expect(screen.getByText('Wait for our answer')).toBeOnTheScreen();
});

test('refuses a household of 0', async () => {
  await renderBeneficiaryApp();
  await pressButton('Apply');

  await fillField('People in your home', '0');
  await advanceSteps(1);

  expect(screen.getByText('Enter at least 1.')).toBeOnTheScreen();
});

test('does not flag a half-typed phone number', async () => {
  await renderRejection(new Date(2027, 0, 7));
  await pressButton('Apply');
  await advanceSteps(5);

  await fillField('Phone number', '080');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an application saved offline asks for a connection', async () => {
  await renderBeneficiaryApp();
  await setOnline(false);
  await answerQuestions();

  await pressButton('Send application');

  expect(screen.getByText('Connect to the internet')).toBeOnTheScreen();
});

test('reopens a rejected draft with its answers', async () => {
  const { server } = await renderBeneficiaryApp();
  server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'invalid_phone'));
  await answerQuestions();
  await pressButton('Send application');

  await openTab('Activity');
  await pressButton('Edit');

  expect(screen.getByLabelText('People in your home')).toHaveDisplayValue('5');
});

test('a rejection shows its preset reason and note', async () => {
  await renderRejection(new Date(2027, 0, 20, 9));

  expect(screen.getByText('We could not reach you. We called twice.')).toBeOnTheScreen();
});

test('before reapplyAt, Home shows the date instead of Apply', async () => {
  await renderRejection(new Date(2027, 0, 20, 9));

  expect(screen.getByText(/You can apply again from Jan 20, 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('a reapplication starts from the previous answers, even a foreign number', async () => {
  const { committedOps } = await renderRejection(new Date(2027, 0, 7));

  await pressButton('Apply');
  await advanceSteps(6);
  await pressButton('Send application');

  expect(committedOps[0].payload).toMatchObject({
    monthlyIncomeMinor: 80_00,
    phoneE164: '+2348021234501',
  });
});
