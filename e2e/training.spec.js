import { expect, test } from './support/fixtures';
import { createOpenProgram, createRequests } from './support/trainingData';
import { advanceSteps, confirmAction, openProgram, pickDate } from './support/trainingSteps';

const MILESTONE_TITLES = ['Wedging', 'Throwing', 'Glazing'];

/** Creates the program of the contractor Farid, with an accepted trainee per login. */
async function createClass(server, logins, { seats, milestoneTitles = MILESTONE_TITLES }) {
  const { contractor, program } = await createOpenProgram(server, 'Farid', {
    seats,
    milestoneTitles,
  });
  const enrollments = await createRequests(server, program, logins);
  for (const { id } of enrollments) {
    await contractor.sendOp('enrollment.accept', { id });
  }
  return { contractor, program, enrollments };
}

async function openEnrollments(app) {
  await app.launchAs('Farid');
  await app.pressText('Enrollments');
}

const queryProgram = (server, { id }) =>
  server.queryDatabase(`SELECT * FROM programs WHERE id = '${id}'`)[0];

test('acceptance 5: Eligibility gate', async ({ app }) => {
  await app.launchAs('rukhsana');
  await expect(app.getByText(/^Under review/)).toBeVisible();

  await openProgram(app, 'Solar installation');

  await expect(app.getByRole('button', 'Enroll')).toBeDisabled();
  await expect(app.getByText(/Your application is under review/)).toBeVisible();
});

test('acceptance 6: Seat limit', async ({ app, server }) => {
  const { program } = await createClass(server, ['Lina', 'Sami'], { seats: 2 });
  await createRequests(server, program, ['Dalia']);

  await openEnrollments(app);

  await expect(app.getByRole('button', 'Accept')).toBeDisabled();
  await expect(app.getByText('All seats are taken.')).toBeVisible();
});

test('the server refuses a seat that another device has filled', async ({ app, server }) => {
  const { contractor, program } = await createClass(server, ['Lina'], { seats: 2 });
  await createRequests(server, program, ['Dalia']);
  await openEnrollments(app);
  await app.setOffline(true);
  const [otherRequest] = await createRequests(server, program, ['Sami']);
  await contractor.sendOp('enrollment.accept', { id: otherRequest.id });

  await app.pressButton('Accept');
  await app.setOffline(false);
  await app.pressText('1 change was not saved');

  await expect(app.getByText('Not saved: Trainee acceptance')).toBeVisible();
  await expect(app.getByText('All seats are taken.').first()).toBeVisible();
  expect(queryProgram(server, program).occupied_seat_count).toBe(2);
});

test('acceptance 7: Graduation', async ({ app, server }) => {
  await createClass(server, ['Lina'], { seats: 2 });
  await openEnrollments(app);
  await app.pressText('Lina');
  await app.pressText('Wedging');
  await app.pressText('Throwing');
  await expect(app.getByText('Milestones: 2 of 3')).toBeVisible();
  await expect(app.getByRole('button', 'Graduate')).toBeDisabled();

  await app.pressText('Glazing');
  await confirmAction(app, 'Graduate');
  await expect(app.getByText('Graduated')).toBeVisible();
  await app.waitUntilSynced();

  await app.launchAs('Lina');
  await expect(app.getByLabel('Training: Done')).toBeVisible();
});

test('dragging a milestone reorders the program', async ({ app, page, server }) => {
  const { program } = await createClass(server, [], { seats: 2 });
  await app.launchAs('Farid');
  await openProgram(app, program.title);
  await app.pressButton('Edit');
  await advanceSteps(app, 3);
  const target = await app.getByRole('button', 'Move milestone 3').boundingBox();

  await app.getByRole('button', 'Move milestone 1').hover();
  await page.mouse.down();
  // The list raises the dragged cell above its siblings once the long press registers.
  await page.locator('[style*="z-index: 999"]').waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(app.getByRole('textbox', 'Milestone 3')).toHaveValue('Wedging');
  await app.pressButton('Save');

  await expect
    .poll(() => queryProgram(server, program).milestones.map(({ title }) => title))
    .toEqual(['Throwing', 'Glazing', 'Wedging']);
});

test('Run again saves a copy of a closed program as a new draft', async ({ app, server }) => {
  const { contractor, program } = await createClass(server, [], { seats: 2 });
  await contractor.sendOp('program.close', { id: program.id });
  await app.launchAs('Farid');
  await app.pressText(program.title);

  await app.pressButton('Run again');
  await advanceSteps(app);
  await pickDate(app, 'Start date', '2031-02-01');
  await pickDate(app, 'End date', '2031-04-30');
  await advanceSteps(app, 2);
  await app.pressButton('Save draft');
  await expect(app.getByRole('button', 'Publish')).toBeEnabled();
  await app.waitUntilSynced();

  expect(
    server.queryDatabase(
      `SELECT status, funding_goal_minor FROM programs WHERE title = '${program.title}' ORDER BY start_date`,
    ),
  ).toEqual([
    { status: 'closed', funding_goal_minor: 1000_00 },
    { status: 'draft', funding_goal_minor: 1000_00 },
  ]);
});

test('520 milestones completed offline all reach the server', async ({ app, server }) => {
  test.slow();
  const logins = Array.from({ length: 40 }, (_, index) => `Trainee ${index + 10}`);
  const milestoneTitles = Array.from({ length: 13 }, (_, index) => `Lesson ${index + 10}`);
  const { program } = await createClass(server, logins, { seats: 40, milestoneTitles });
  await openEnrollments(app);
  await app.setOffline(true);

  for (const title of milestoneTitles) {
    await app.pressButton('Tick for the whole class');
    await app.pressText(title);
    await app.pressButton('Tick for 40 trainees');
  }
  await expect(app.getByText('Milestones: 13 of 13').first()).toBeVisible();
  expect(queryProgram(server, program).completion_percent).toBe(0);
  await app.setOffline(false);

  await expect
    .poll(() => queryProgram(server, program).completion_percent, { timeout: 240_000 })
    .toBe(100);
  await app.waitUntilSynced();
});
