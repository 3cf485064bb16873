import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { buildUser } from './records';
import { EMPTY_CACHE } from '../../store/cacheSlice';
import { applyOps } from '../../store/optimistic/applyOps';

/**
 * Answers the API's routes for every axios client that is created after it. It checks no rule: an
 * op has its optimistic result, unless a test scripts another response. A login is its own token.
 */
export function startInMemoryServer() {
  const accounts = new Map();
  const scriptedHandlers = new Map();
  const requests = [];

  function addAccount(
    login,
    user = buildUser({ displayName: '', country: '', currency: '', roles: [] }),
  ) {
    const records = { ...EMPTY_CACHE.records, users: { [user.id]: user } };
    accounts.set(login, {
      userId: user.id,
      records,
      committedOps: [],
      snapshotsByCursor: new Map(),
    });
  }

  /** Inserts or replaces records, given as arrays by entity. */
  function putRecords(login, recordsByEntity) {
    const account = accounts.get(login);
    for (const [entity, records] of Object.entries(recordsByEntity)) {
      const recordsById = Object.fromEntries(records.map((record) => [record.id, record]));
      account.records = {
        ...account.records,
        [entity]: { ...account.records[entity], ...recordsById },
      };
    }
  }

  function createSession({ idToken }) {
    if (!accounts.has(idToken)) {
      addAccount(idToken);
    }
    const { records, userId } = accounts.get(idToken);
    return { token: idToken, user: records.users[userId] };
  }

  function handleRequest({ route, login, body, params }) {
    const account = accounts.get(login);
    switch (route) {
      case 'POST /auth/google':
        return { status: 200, data: createSession(body) };
      case 'POST /ops':
        return { status: 200, data: commitOp(account, body) };
      case 'GET /sync':
        return { status: 200, data: listChanges(account, params.since) };
      case 'DELETE /me':
        accounts.delete(login);
        return { status: 204 };
      default:
        return buildFailure(404, 'not_found');
    }
  }

  axios.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      login: config.headers.Authorization?.replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
    };
    requests.push(request);
    const handler = scriptedHandlers.get(request.route) ?? handleRequest;
    const response = await handler(request, () => handleRequest(request));
    if (!response || response.status >= 400) {
      throw new AxiosError(`${request.route} failed`, undefined, config, undefined, response);
    }
    return { ...response, config };
  };

  /** `handler(request, respondNormally)` returns `{status, data}`, or nothing for a lost connection. */
  function scriptRoute(route, handler) {
    scriptedHandlers.set(route, handler);
  }

  function scriptRouteOnce(route, handler) {
    scriptRoute(route, (...handlerArguments) => {
      scriptedHandlers.delete(route);
      return handler(...handlerArguments);
    });
  }

  return {
    requests,
    addAccount,
    putRecords,
    scriptRoute,
    scriptRouteOnce,
    restoreRoute: (route) => scriptedHandlers.delete(route),
    getCommittedOps: (login) => accounts.get(login).committedOps,
  };
}

export function buildFailure(status, code) {
  return { status, data: { code, message: `scripted ${code}` } };
}

function commitOp(account, request) {
  if (!account.committedOps.some(({ clientId }) => clientId === request.clientId)) {
    account.committedOps.push(request);
    account.records = applyOps(
      account.records,
      [{ ...request, createdAt: new Date().toISOString() }],
      account.userId,
    );
  }
  const recordId = request.payload.id ?? request.clientId;
  return {
    record:
      Object.values(account.records).find((recordsById) => recordId in recordsById)?.[recordId] ??
      null,
  };
}

/** Compares the account's records with the snapshot that `since` names. */
function listChanges({ records, snapshotsByCursor }, since) {
  const snapshot = snapshotsByCursor.get(since) ?? EMPTY_CACHE.records;
  const page = {
    records: {},
    deleted: [],
    cursor: randomUUID(),
    hasMore: false,
    resetRequired: false,
  };
  snapshotsByCursor.set(page.cursor, records);
  for (const [entity, recordsById] of Object.entries(records)) {
    page.records[entity] = Object.values(recordsById).filter(
      (record) => record !== snapshot[entity][record.id],
    );
    const deletedIds = Object.keys(snapshot[entity]).filter((id) => !(id in recordsById));
    page.deleted.push(...deletedIds.map((id) => ({ entity, id })));
  }
  return page;
}
