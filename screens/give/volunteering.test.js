import { screen } from '@testing-library/react-native';

import { renderDonorApp } from '../../dev/testing/givingSteps';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import { fillField, pressButton, pressText, setOnline } from '../../dev/testing/renderApp';

const EXPECTED_OP = {
  op: 'volunteerSignup.create',
  payload: {
    kind: 'worker',
    skills: ['Teaching', 'Driving'],
    availability: 'Weekends',
    country: 'US',
    phoneE164: '+12025550143',
  },
};

async function submitSignup(phoneNumber = '(202) 555-0143') {
  await pressText('Give your time');
  await pressText('Worker');
  await fillField('Skills', 'Teaching, Driving');
  await fillField('Availability', 'Weekends');
  await fillField('Phone number', phoneNumber);
  await pressButton('Sign up');
}

test('sends the signup with an E.164 phone number', async () => {
  const { committedOps } = await renderDonorApp();

  await submitSignup();

  expect(committedOps).toMatchObject([EXPECTED_OP]);
});

test('lists a signup that was made offline', async () => {
  await renderDonorApp();
  await setOnline(false);

  await submitSignup();

  expect(screen.getByText('Weekends')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

test('refuses an invalid phone number', async () => {
  await renderDonorApp();

  await submitSignup('123');

  expect(screen.getByText(/not a valid phone number/)).toBeOnTheScreen();
});

test('saves a rejected draft again with its values', async () => {
  const { server, committedOps } = await renderDonorApp();
  server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'invalid_phone'));
  await submitSignup();

  await pressText('1 change was not saved');
  await pressButton('Edit');
  await pressButton('Sign up');

  expect(committedOps).toMatchObject([EXPECTED_OP]);
});
