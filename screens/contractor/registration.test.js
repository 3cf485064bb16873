import { screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
  selectOption,
} from '../../dev/testing/renderApp';
import { renderContractorApp } from '../../dev/testing/renderTrainingApp';
import { buildContractor } from '../../dev/testing/trainingRecords';

const rejectedRegistration = buildContractor({ status: 'rejected', reviewNote: 'No address.' });

async function submitRegistration(phone = '0802 123 4500') {
  await pressButton('Register as a provider');
  await fillField('Organisation name', ' Noor Skills Centre ');
  await pressText('Solar');
  await fillField('Another trade', 'Roofing, Tiling');
  await fillField('City', 'Kano');
  await selectOption('Country', 'NG');
  await fillField('Phone number', phone);
  await pressButton('Send for review');
}

test('registers with listed and typed trades', async () => {
  const { committedOps } = await renderContractorApp({ contractors: [] });

  await submitRegistration();

  expect(committedOps[0].payload).toEqual({
    orgName: 'Noor Skills Centre',
    trades: ['solar', 'Roofing', 'Tiling'],
    city: 'Kano',
    country: 'NG',
    phoneE164: '+2348021234500',
    description: '',
  });
  expect(screen.getByText('Waiting for review')).toBeOnTheScreen();
});

test('refuses a phone number of another country', async () => {
  const { committedOps } = await renderContractorApp({ contractors: [] });

  await submitRegistration('+92 301 2345678');

  expect(screen.getByText('This number belongs to a different country.')).toBeOnTheScreen();
  expect(committedOps).toEqual([]);
});

test("shows the reviewer's reason for a rejection", async () => {
  await renderContractorApp({ contractors: [rejectedRegistration] });

  expect(screen.getByText('No address.')).toBeOnTheScreen();
});

test('resubmits a rejected registration', async () => {
  const { committedOps } = await renderContractorApp({ contractors: [rejectedRegistration] });

  await pressButton('Correct and send again');
  await fillField('Description', '12 Zoo Road');
  await pressButton('Send for review');

  expect(committedOps).toMatchObject([
    {
      op: 'contractor.update',
      payload: { id: rejectedRegistration.id, description: '12 Zoo Road' },
    },
  ]);
  expect(screen.getByText('Waiting for review')).toBeOnTheScreen();
});

test('reopens a rejected draft with its input', async () => {
  const { server } = await renderContractorApp({ contractors: [] });
  server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'invalid_phone'));
  await submitRegistration();

  await openTab('Activity');
  await pressButton('Edit');

  expect(screen.getByLabelText('Another trade')).toHaveDisplayValue('Roofing, Tiling');
});
