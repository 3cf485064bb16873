import { View } from 'react-native';

import { buildAuditEntry, buildUser } from './records';
import { openTab, pressButton, renderSignedInApp } from './renderApp';

/** Launches the app on a donor's Home. The WebView is a View whose events a test fires. */
export function renderDonorApp({ projects = [], donations = [] } = {}) {
  const auditEntries = donations.map((donation) => buildAuditEntry('donation', 'create', donation));
  return renderSignedInApp({
    user: buildUser({ roles: ['donor'] }),
    records: { projects, donations, auditEntries },
    services: { WebView: View, shareText: jest.fn() },
  });
}

/** Launches the app and opens a live project from the Give tab. */
export async function openProject(project) {
  const app = await renderDonorApp({ projects: [project] });
  await openTab('Give');
  await pressButton(new RegExp(project.description));
  return app;
}
