import { buildOverview } from './adminRecords';
import { buildUser } from './records';
import { advanceTime, openTab, pressButton, pressText, renderSignedInApp } from './renderApp';

export const REVIEWER = buildUser({ roles: ['member', 'reviewer'] });

const DEFAULT_BODIES = {
  counts: { deposits: 1, applications: 1, contractors: 1, projects: 1 },
  overview: buildOverview(),
};

/** Answers `GET /admin/<path>` with a body, or with the result of a function of the query parameters. */
export function scriptAdminRoutes(server, bodiesByPath) {
  for (const [path, body] of Object.entries(bodiesByPath)) {
    server.scriptRoute(`GET /admin/${path}`, ({ params }) => ({
      status: 200,
      data: typeof body === 'function' ? body(params) : body,
    }));
  }
}

/** Launches the app on a reviewer's Admin tab. `options` are those of `renderSignedInApp`. */
export async function renderAdmin(bodiesByPath, options) {
  const app = await renderSignedInApp({ user: REVIEWER, ...options });
  scriptAdminRoutes(app.server, { ...DEFAULT_BODIES, ...bodiesByPath });
  await openTab('Admin');
  await advanceTime();
  return app;
}

export async function openQueue(title) {
  await pressButton(new RegExp(`^${title}: `));
}

export async function openQueueItem(title, text) {
  await openQueue(title);
  await pressText(text);
}

export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}

/** Returns the committed ops without their clientIds. */
export function listOps({ committedOps }) {
  return committedOps.map(({ op, payload }) => ({ op, payload }));
}
