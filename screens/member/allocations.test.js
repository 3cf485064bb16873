import { screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  buildAllocation,
  buildAuditEntry,
  buildDeposit,
  buildProgram,
} from '../../dev/testing/records';
import {
  fillField,
  pressButton,
  pressText,
  renderSignedInApp,
  setOnline,
} from '../../dev/testing/renderApp';

async function openAmountStep(program = buildProgram()) {
  const app = await renderSignedInApp({
    records: { deposits: [buildDeposit()], programs: [program] },
  });
  await pressButton('Allocate');
  await pressText(program.title);
  return app;
}

async function submitAmount(text) {
  await fillField('Amount', text);
  await pressButton('Continue');
}

function renderWithAllocations(programOverrides, allocationCount = 1) {
  const program = buildProgram({ fundedMinor: 200_00 * allocationCount, ...programOverrides });
  const allocations = Array.from({ length: allocationCount }, () =>
    buildAllocation({ programId: program.id }),
  );
  const auditEntries = allocations.map((allocation) =>
    buildAuditEntry('allocation', 'create', allocation),
  );
  return renderSignedInApp({
    records: { deposits: [buildDeposit()], programs: [program], allocations, auditEntries },
  });
}

describe('Allocate', () => {
  test('sends the confirmed amount and lowers the balance', async () => {
    const program = buildProgram();
    const { committedOps } = await openAmountStep(program);

    await submitAmount('200');
    await pressButton('Allocate $200.00');

    expect(committedOps).toMatchObject([
      {
        op: 'allocation.create',
        payload: { programId: program.id, amountMinor: 200_00, currency: 'USD' },
      },
    ]);
    expect(screen.getByLabelText('Available balance: $300.00')).toBeOnTheScreen();
  });

  test("raises the program's total while offline", async () => {
    await openAmountStep();
    await setOnline(false);

    await submitAmount('200');
    await pressButton('Allocate $200.00');
    await pressText('Allocated to Solar installation');

    expect(screen.getByText('$200.00 of $1,000.00')).toBeOnTheScreen();
  });

  test('moves a draft to another program after its own reached the goal', async () => {
    const [fundedProgram, otherProgram] = [buildProgram(), buildProgram({ title: 'Dressmaking' })];
    const { server, committedOps } = await renderSignedInApp({
      records: { deposits: [buildDeposit()], programs: [fundedProgram, otherProgram] },
    });
    server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'goal_reached'));
    await pressButton('Allocate');
    await pressText(fundedProgram.title);
    await submitAmount('200');
    await pressButton('Allocate $200.00');

    await pressText('1 change was not saved');
    await pressButton('Edit');
    await pressText(otherProgram.title);
    await pressButton('Continue');
    await pressButton('Allocate $200.00');

    expect(committedOps).toMatchObject([{ payload: { programId: otherProgram.id } }]);
    expect(screen.queryByText('1 change was not saved')).toBeNull();
  });

  test('refuses more than the balance', async () => {
    await openAmountStep();

    await submitAmount('500.01');

    expect(screen.getByRole('alert')).toHaveTextContent(/exceeds available balance/);
  });

  test('refuses more than the remaining goal', async () => {
    await openAmountStep(buildProgram({ fundedMinor: 900_00 }));

    await submitAmount('100.01');

    expect(screen.getByRole('alert')).toHaveTextContent(/more than the program still needs/);
  });

  test('offers the largest amount that fits', async () => {
    await openAmountStep(buildProgram({ fundedMinor: 900_00 }));

    await pressButton('Use the maximum: $100.00');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
  });

  test('lists no program in a currency that the member does not hold', async () => {
    await renderSignedInApp({
      records: { deposits: [buildDeposit()], programs: [buildProgram({ currency: 'EUR' })] },
    });

    await pressButton('Allocate');

    expect(screen.getByText('No program to fund yet')).toBeOnTheScreen();
  });
});

describe('allocation detail', () => {
  test('returns the amount to the balance', async () => {
    await renderWithAllocations();
    await pressText('Allocated to Solar installation');

    await pressButton('Return to balance');
    await pressButton('Return to balance');
    await pressButton('Back');

    expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'running' }, /only while its program is open/],
    [{ disbursedMinor: 1 }, /already been paid to the provider/],
  ])('disables the return for a program with %p', async (programOverrides, expectedReason) => {
    await renderWithAllocations(programOverrides);

    await pressText('Allocated to Solar installation');

    expect(screen.getByRole('button', { name: 'Return to balance' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('Impact', () => {
  const figures = {
    enrollmentCount: 14,
    graduateCount: 11,
    dropoutCount: 2,
    completionPercent: 92,
  };

  test("shows each allocation's program figures", async () => {
    await renderWithAllocations(figures);

    await pressButton('See all: Your impact');

    expect(screen.getByLabelText('Enrolled: 14')).toBeOnTheScreen();
    expect(screen.getByLabelText('Graduated: 11')).toBeOnTheScreen();
    expect(screen.getByText('2 trainees left before graduating')).toBeOnTheScreen();
    expect(screen.getByText('92%')).toBeOnTheScreen();
  });

  test('counts the trainees of a twice-funded program once', async () => {
    await renderWithAllocations(figures, 2);

    expect(screen.getByText('You support 14 trainees')).toBeOnTheScreen();
  });
});
