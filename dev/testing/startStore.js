import { startInMemoryServer } from './inMemoryServer';
import { buildUser } from './records';
import { createTestServices, DEFAULT_LOGIN } from './testServices';
import { createAppStore } from '../../store/createAppStore';
import { syncNow } from '../../store/outbox';
import { savePreferences } from '../../store/preferencesSlice';
import { signIn } from '../../store/session';
import { startApp } from '../../store/startup';

/** Starts a store from what the phone has stored, as a launch does. */
export async function startStore(services) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  return store;
}

/**
 * Starts an in-memory server, and a store that has signed in to it and synced.
 *
 * @param {{user?: object, records?: import('../../store/cacheSlice').SyncRecords, services?: object}} [options]
 */
export async function startSignedInStore({
  user = buildUser(),
  records = {},
  services: serviceOverrides,
} = {}) {
  const server = startInMemoryServer();
  server.addAccount(DEFAULT_LOGIN, user);
  server.putRecords(DEFAULT_LOGIN, records);

  const services = createTestServices(serviceOverrides);
  const store = await startStore(services);
  await store.dispatch(savePreferences({ onboardingDone: true }));
  await store.dispatch(signIn());
  await store.dispatch(syncNow());
  return { server, services, store, committedOps: server.getCommittedOps(DEFAULT_LOGIN) };
}
