export const PROJECT_TITLE = 'Village water well';

/** Answers every request to another host with a placeholder, so that none leaves the machine. */
export function interceptExternalRequests(context) {
  return context.route(
    (url) => url.hostname !== 'localhost',
    (route) => route.fulfill({ contentType: 'text/html', body: '<p>External page</p>' }),
  );
}

export async function openProject(app, title = PROJECT_TITLE) {
  await app.openTab('give');
  await app.pressText(title);
}

export const getCheckoutFrame = (app) => app.page.frameLocator('iframe');

/** Pays on the open checkout page. The donation stays pending until `sendCheckoutEvent`. */
export async function payWithTestCard(app) {
  await getCheckoutFrame(app).getByLabel('Hold the webhook').check();
  await getCheckoutFrame(app).getByRole('button', { name: /^Pay / }).click();
}

/**
 * Sends a signed event about the only card donation to the real webhook handler.
 *
 * @param {'webhook' | 'refund'} event
 */
export async function sendCheckoutEvent({ page, server }, event) {
  const [{ checkout_session_id: sessionId }] = server.queryDatabase(
    "SELECT checkout_session_id FROM donations WHERE method = 'card'",
  );
  await page.request.post(`${server.url}/dev/checkout/${sessionId}/${event}`, {
    failOnStatusCode: true,
  });
}
