import { act, screen } from '@testing-library/react-native';

import { buildAdminDeposit } from '../../dev/testing/adminRecords';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import { buildProgram } from '../../dev/testing/records';
import { listOps, listRequests, openQueue, renderAdmin } from '../../dev/testing/renderAdmin';
import {
  advanceTime,
  fillField,
  pressButton,
  pressElement,
  pressText,
  selectOption,
} from '../../dev/testing/renderApp';

describe('Deposits queue', () => {
  const items = [
    buildAdminDeposit({ amountMinor: 10_10 }),
    buildAdminDeposit({ amountMinor: 20_20 }),
    buildAdminDeposit({ amountMinor: 700, currency: 'JPY' }),
  ];
  const ids = items.map(({ deposit }) => deposit.id);
  const listReviewedIds = (app) => listOps(app).map(({ payload }) => payload.id);

  async function openDeposits() {
    const app = await renderAdmin({ deposits: { items } });
    await openQueue('Deposits');
    return app;
  }

  async function openBatchApproval() {
    await pressText('Select shown');
    await pressButton('Approve');
  }

  test('searches once typing pauses', async () => {
    const { server } = await openDeposits();

    await fillField('Reference, name or amount', 'hf');
    await fillField('Reference, name or amount', 'hf 1002-02');
    await advanceTime(1000);

    const searches = listRequests(server, 'GET /admin/deposits').map(({ params }) => params.search);
    expect(searches).toEqual([undefined, 'hf 1002-02']);
  });

  test('totals a selection per currency', async () => {
    await openDeposits();

    await openBatchApproval();

    expect(screen.getByLabelText('Total in USD: $30.30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total in JPY: ¥700')).toBeOnTheScreen();
  });

  test('approves the other deposits when the server refuses one', async () => {
    const app = await openDeposits();
    app.server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'already_decided'));
    await openBatchApproval();

    await pressButton('Approve');

    expect(listReviewedIds(app)).toEqual(ids.slice(1));
    expect(screen.getByText('Not saved: Yusuf Musa · $10.10')).toBeOnTheScreen();
  });

  test('approves each deposit once when an interrupted batch is retried', async () => {
    const app = await openDeposits();
    app.server.scriptRoute('POST /ops', ({ body }, respondNormally) =>
      body.payload.id === ids[1] ? undefined : respondNormally(),
    );
    await openBatchApproval();
    await pressButton('Approve');
    app.server.restoreRoute('POST /ops');

    await pressButton('Approve');

    expect(listReviewedIds(app)).toEqual(ids);
  });

  test('rejects only the selected deposit, then clears the selection', async () => {
    const app = await openDeposits();
    await pressElement(screen.getByRole('checkbox', { name: 'Yusuf Musa · $20.20' }));

    await pressButton('Reject');
    await fillField('Reason', 'Not on the statement.');
    await pressButton('Reject');

    expect(listOps(app).map(({ payload }) => payload)).toEqual([
      { id: ids[1], decision: 'rejected', reviewNote: 'Not on the statement.' },
    ]);
    expect(screen.getByRole('checkbox', { name: 'Yusuf Musa · $20.20' })).not.toBeChecked();
  });

  test('approves a corrected amount', async () => {
    const app = await openDeposits();
    await pressText('$10.10');

    await pressButton('Correct amount');
    await fillField('Amount', '١٠٫٠١');
    await pressButton('Approve $10.01');

    expect(listOps(app)[0].payload).toMatchObject({
      id: ids[0],
      decision: 'approved',
      amountMinor: 10_01,
    });
  });
});

describe('Program', () => {
  async function openProgram(overrides, enrollments = []) {
    const program = buildProgram({ fundedMinor: 500_00, ...overrides });
    const path = `programs/${program.id}`;
    const app = await renderAdmin({
      programs: { items: [program] },
      [path]: program,
      [`${path}/funding`]: { unreceivedFunderCount: 2, unreceivedMinor: 150_00 },
      [`${path}/disbursements`]: { items: [] },
      [`${path}/enrollments`]: { items: enrollments },
    });
    await pressText('Programs and payments');
    await pressText(program.title);
    return { ...app, program };
  }

  async function enterPayment(amount) {
    await pressText('Payments to the provider');
    await pressButton('Record payment');
    await fillField('Amount', amount);
  }

  test("shows each trainee's progress, also for a deleted account", async () => {
    await openProgram({}, [
      { id: 'enrollment', traineeName: '', status: 'withdrawn', completedMilestoneIds: ['first'] },
    ]);

    await pressText('Trainees');

    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
    expect(screen.getByText('Milestones: 1 of 3')).toBeOnTheScreen();
  });

  test('states the returned amount before it is cancelled', async () => {
    const app = await openProgram();

    await pressButton('Cancel program');
    expect(screen.getByText(/^\$500\.00 goes back/)).toBeOnTheScreen();
    await pressButton('Cancel program');

    expect(listOps(app)).toEqual([{ op: 'program.cancel', payload: { id: app.program.id } }]);
  });

  test('cannot be cancelled after a disbursement', async () => {
    await openProgram({ disbursedMinor: 1 });

    expect(screen.getByRole('button', { name: 'Cancel program' })).toBeDisabled();
  });

  test('warns of unreceived deposits on the disbursement form', async () => {
    await openProgram();

    await enterPayment('100');

    expect(screen.getByText(/^\$150\.00 is not marked as received/)).toBeOnTheScreen();
  });

  test('refuses a disbursement above the undisbursed funding', async () => {
    const app = await openProgram({ disbursedMinor: 200_00 });

    await enterPayment('300.01');
    await pressButton('Record $300.01');

    expect(screen.getByText('Enter at most $300.00.')).toBeOnTheScreen();
    expect(listOps(app)).toEqual([]);
  });

  test('makes one disbursement when it was edited before its response was lost', async () => {
    const app = await openProgram();
    let dropResponse;
    app.server.scriptRouteOnce('POST /ops', (request, respondNormally) => {
      respondNormally();
      return new Promise((resolve) => (dropResponse = resolve));
    });
    await enterPayment('100');
    await pressButton('Record $100.00');
    await fillField('Note', 'First instalment');
    await act(async () => dropResponse());

    await pressButton('Record $100.00');

    expect(listRequests(app.server, 'POST /ops')).toHaveLength(2);
    expect(listOps(app)).toHaveLength(1);
  });

  test('keeps the form open while the disbursement is being sent', async () => {
    const app = await openProgram();
    app.server.scriptRouteOnce('POST /ops', () => new Promise(() => {}));
    await enterPayment('100');
    await pressButton('Record $100.00');

    await pressButton('Back');

    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
    expect(screen.queryByText('It has not been saved.')).toBeNull();
  });

  test('makes one disbursement when it is retried after a lost response', async () => {
    const app = await openProgram();
    app.server.scriptRouteOnce('POST /ops', (request, respondNormally) => {
      respondNormally();
    });
    await enterPayment('100');
    await pressButton('Record $100.00');
    expect(screen.getByText(/^This payment may already be saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();

    await pressButton('Record $100.00');

    expect(listRequests(app.server, 'POST /ops')).toHaveLength(2);
    expect(listOps(app)).toEqual([
      {
        op: 'disbursement.create',
        payload: {
          programId: app.program.id,
          amountMinor: 100_00,
          currency: 'USD',
          date: '2027-01-08',
          note: '',
        },
      },
    ]);
  });
});

describe('Payment instructions', () => {
  async function saveInstruction(accountNumber) {
    await pressText('Payment instructions');
    await pressButton('Add instructions');
    await selectOption('Currency', 'EUR');
    await fillField('Account holder', 'Hirfa Foundation');
    await fillField('Bank name', 'Crescent Bank');
    await fillField('IBAN or account number', accountNumber);
    await pressButton('Save');
  }

  test('refuse a mistyped IBAN', async () => {
    const app = await renderAdmin();

    await saveInstruction('DE88 3704 0044 0532 0130 00');

    expect(screen.getByRole('alert')).toHaveTextContent(/typing mistake/);
    expect(listOps(app)).toEqual([]);
  });

  test("show the server's rejection beside its field", async () => {
    const { server } = await renderAdmin();
    server.scriptRoute('POST /ops', () => ({
      status: 422,
      data: { code: 'instruction_exists', field: 'currency' },
    }));

    await saveInstruction('DE89 3704 0044 0532 0130 00');

    expect(screen.getByRole('alert')).toHaveTextContent(/already has payment instructions/);
  });
});
