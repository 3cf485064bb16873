import { sendAdminOps } from './adminOps';
import { adminApi } from '../../api/adminApi';
import { buildAdminApplication } from '../../dev/testing/adminRecords';
import { startSignedInStore } from '../../dev/testing/startStore';
import { selectOutbox } from '../outboxSlice';
import { signOut } from '../session';

const REQUEST = { clientId: 'client', op: 'project.close', payload: { id: 'project' } };

test("sign-out erases the reviewer's data from the store", async () => {
  const { server, store } = await startSignedInStore();
  const data = { items: [buildAdminApplication({ circumstances: 'Private detail' })] };
  server.scriptRoute('GET /admin/applications', () => ({ status: 200, data }));
  await store.dispatch(adminApi.endpoints.listRecords.initiate({ path: 'applications' }));
  expect(JSON.stringify(store.getState())).toContain('Private detail');

  await store.dispatch(signOut());

  expect(JSON.stringify(store.getState())).not.toContain('Private detail');
});

test('sign-out deletes an export that remained on the phone', async () => {
  const { services, store } = await startSignedInStore();
  services.deleteDownloads.mockClear();

  await store.dispatch(signOut());

  expect(services.deleteDownloads).toHaveBeenCalled();
});

test('a failed admin op is not queued in the outbox', async () => {
  const { server, store } = await startSignedInStore();
  server.scriptRoute('POST /ops', () => undefined);

  await expect(store.dispatch(sendAdminOps([REQUEST]))).rejects.toMatchObject({ code: 'offline' });

  expect(selectOutbox(store.getState())).toEqual([]);
});

test('an admin op is followed by a sync', async () => {
  const { server, store } = await startSignedInStore();

  await store.dispatch(sendAdminOps([REQUEST]));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requests.slice(-2).map(({ route }) => route)).toEqual(['POST /ops', 'GET /sync']);
});
