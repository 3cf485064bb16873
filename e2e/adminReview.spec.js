import {
  approveApplication,
  approveContractor,
  openProgram,
  openQueue,
} from './support/adminSteps';
import { signInThroughApi } from './support/apiUser';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchAs('reviewer'));

const queryContractor = (server, orgName) =>
  server.queryDatabase(`SELECT * FROM contractors WHERE org_name = '${orgName}'`)[0];

test('a reviewer approves a contractor and an application', async ({ app, server }) => {
  await approveContractor(app, 'Bengkel Mandiri');
  await approveApplication(app, 'Jamila Yakubu');

  await expect(app.getByRole('button', 'Contractors: 1')).toBeVisible();
  await expect(app.getByRole('button', 'Applications: 3')).toBeVisible();
  expect(queryContractor(server, 'Bengkel Mandiri').status).toBe('approved');
});

test('a late rejection does not revoke an approval from another phone', async ({ app, server }) => {
  await openQueue(app, 'Contractors');
  await app.pressText('Bengkel Mandiri');
  await app.pressButton('Reject');
  await app.fillField('Reason', 'No address.');
  const otherSession = await signInThroughApi(server, 'reviewer');
  const { id } = queryContractor(server, 'Bengkel Mandiri');
  await otherSession.sendOp('contractor.review', { id, decision: 'approved' });

  await app.pressButton('Reject');

  await expect(app.getByText('Not saved: Bengkel Mandiri')).toBeVisible();
  expect(queryContractor(server, 'Bengkel Mandiri').status).toBe('approved');
});

test('a reviewer closes a program', async ({ app }) => {
  await openProgram(app, 'Solar installation');

  await app.pressButton('Close program');
  await app.pressSheetButton('Close program');

  await expect(app.getByText('Closed')).toBeVisible();
  await expect(app.getByRole('button', 'Cancel program')).toHaveCount(0);
});

test('a project with an uploaded picture goes live on approval', async ({ app, server }) => {
  await openQueue(app, 'Projects');
  await app.pressButton('New project');
  await app.fillField('Title', 'School roof');
  await app.fillField('Description', 'Sheets and timber.');
  await app.selectOption('Currency', 'KWD');
  await app.fillField('Goal', '1200.5');
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose picture');
  await (await fileChooserPromise).setFiles('assets/icon.png');
  await expect(app.getByRole('button', 'Remove picture')).toBeVisible();
  await app.pressButton('Save');

  await app.pressButton('Approve');
  await app.pressSheetButton('Approve');

  await expect(app.getByRole('heading', 'Projects')).toBeVisible();
  expect(server.queryDatabase(`SELECT * FROM projects WHERE title = 'School roof'`)).toMatchObject([
    {
      status: 'live',
      goal_minor: 1200_500,
      image_url: expect.stringMatching(/^\/images\/.+\.png$/),
    },
  ]);
});
