import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAdminApplication,
  buildAdminContractor,
  buildContact,
} from '../../dev/testing/adminRecords';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  listOps,
  listRequests,
  openQueue,
  openQueueItem,
  renderAdmin,
  REVIEWER,
  scriptAdminRoutes,
} from '../../dev/testing/renderAdmin';
import {
  advanceTime,
  fillField,
  pressButton,
  pressText,
  setOnline,
} from '../../dev/testing/renderApp';

async function openContractor(item = buildAdminContractor()) {
  const app = await renderAdmin({ contractors: { items: [item] } });
  await openQueueItem('Contractors', 'Sitara Workshop');
  return { ...app, id: item.contractor.id };
}

async function openApplication(item = buildAdminApplication()) {
  const app = await renderAdmin({ applications: { items: [item] } });
  await openQueueItem('Applications', 'Yusuf Musa');
  return { ...app, id: item.application.id };
}

async function approveItem() {
  await pressButton('Approve');
  await pressButton('Approve');
}

describe('Queue', () => {
  const getContractorPage = ({ cursor }) =>
    cursor === 'second'
      ? { items: [buildAdminContractor({ orgName: 'Baraka Institute' })] }
      : { items: [buildAdminContractor()], nextCursor: 'second' };

  async function scrollToEnd() {
    fireEvent(screen.getByText('Sitara Workshop'), 'endReached');
    await advanceTime();
  }

  test('appends the next page at the end of the list', async () => {
    await renderAdmin({ contractors: getContractorPage });
    await openQueue('Contractors');

    await scrollToEnd();

    expect(screen.getAllByText(/Sitara Workshop|Baraka Institute/)).toHaveLength(2);
  });

  test('retries a failed page without losing the loaded one', async () => {
    const { server } = await renderAdmin({ contractors: getContractorPage });
    await openQueue('Contractors');
    server.scriptRoute('GET /admin/contractors', () => buildFailure(500, 'internal_error'));
    await scrollToEnd();
    expect(screen.getByText('Sitara Workshop')).toBeOnTheScreen();
    scriptAdminRoutes(server, { contractors: getContractorPage });

    await pressButton('Retry');

    expect(screen.getByText('Baraka Institute')).toBeOnTheScreen();
  });

  test('withholds several loaded pages when fetching them again fails', async () => {
    const { server } = await renderAdmin({ contractors: getContractorPage });
    await openQueue('Contractors');
    await scrollToEnd();
    server.scriptRoute('GET /admin/contractors', () => buildFailure(403, 'forbidden'));

    await setOnline(false);
    await setOnline(true);

    expect(screen.getByText('Your account does not have the role for this.')).toBeOnTheScreen();
    expect(screen.queryByText('Sitara Workshop')).toBeNull();
  });

  test('shows the reason for a past decision', async () => {
    const decidedItem = buildAdminContractor({
      status: 'rejected',
      reviewNote: 'No address.',
      decidedAt: '2027-01-05T10:00:00Z',
    });
    await renderAdmin({
      contractors: ({ queue }) => ({ items: queue === 'decided' ? [decidedItem] : [] }),
    });
    await openQueue('Contractors');

    await pressText('Decided');
    await pressText('Sitara Workshop');

    expect(screen.getByText('No address.')).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  });
});

describe('Contractor review', () => {
  test('sends the status that the reviewer saw', async () => {
    const app = await openContractor();

    await approveItem();

    expect(listOps(app)).toEqual([
      {
        op: 'contractor.review',
        payload: { id: app.id, decision: 'approved', expectedStatus: 'pending' },
      },
    ]);
  });

  test('requires a reason for a rejection', async () => {
    const app = await openContractor();

    await pressButton('Reject');
    await pressButton('Reject');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(listOps(app)).toEqual([]);
  });

  test('states the consequences before it revokes an approval', async () => {
    const app = await openContractor(buildAdminContractor({ status: 'approved' }));

    await pressButton('Withdraw approval');
    expect(screen.getByText(/^All unfinished programs/)).toBeOnTheScreen();
    await fillField('Reason', 'No classes.');
    await pressButton('Reject');

    expect(listOps(app)[0].payload).toEqual({
      id: app.id,
      decision: 'rejected',
      reviewNote: 'No classes.',
      expectedStatus: 'approved',
    });
  });

  test('returns to the refreshed queue on already_decided', async () => {
    const { server } = await openContractor();
    server.scriptRoute('POST /ops', () => buildFailure(422, 'already_decided'));
    scriptAdminRoutes(server, { contractors: { items: [] } });

    await approveItem();

    expect(screen.getByText('Not saved: Sitara Workshop')).toBeOnTheScreen();
    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('makes one write when it is retried after a lost response', async () => {
    const app = await openContractor();
    app.server.scriptRouteOnce('POST /ops', (request, respondNormally) => {
      respondNormally();
    });
    await approveItem();

    await pressButton('Approve');

    expect(listRequests(app.server, 'POST /ops')).toHaveLength(2);
    expect(listOps(app)).toHaveLength(1);
  });

  test("is disabled for the reviewer's own registration", async () => {
    await openContractor(buildAdminContractor({}, buildContact({ id: REVIEWER.id })));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('keeps a typed reason while it is disabled offline', async () => {
    await openContractor();
    await pressButton('Reject');
    await fillField('Reason', 'No address.');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No address.');
  });
});

describe('Application review', () => {
  test('claims a submitted application when it opens', async () => {
    const app = await openApplication(buildAdminApplication({ status: 'submitted' }));

    expect(listOps(app)).toEqual([{ op: 'application.claim', payload: { id: app.id } }]);
    expect(screen.getByText('In review')).toBeOnTheScreen();
  });

  test('accepts a preset reason without a note', async () => {
    const app = await openApplication();

    await pressButton('Reject');
    await pressText('We could not reach you.');
    await pressButton('Reject');

    expect(listOps(app)).toEqual([
      {
        op: 'application.review',
        payload: {
          id: app.id,
          decision: 'rejected',
          rejectionReason: 'unreachable',
          reviewNote: '',
        },
      },
    ]);
  });

  test('writes nothing about the applicant to storage', async () => {
    const app = await openApplication();

    await approveItem();

    const writes = [AsyncStorage.setItem.mock.calls, AsyncStorage.multiSet.mock.calls];
    expect(listOps(app)).toHaveLength(1);
    expect(JSON.stringify(writes)).toContain(REVIEWER.id);
    expect(JSON.stringify(writes)).not.toMatch(new RegExp(`${app.id}|Yusuf|factory`));
  });
});
