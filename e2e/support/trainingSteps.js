/** Steps of the training cycle, in the app's language. */

export async function advanceSteps(app, stepCount = 1) {
  for (let index = 0; index < stepCount; index += 1) {
    const stepLabel = await app.page.getByRole('progressbar').getAttribute('aria-label');
    await app.pressButton(app.t('common.next'));
    await app.getByText(stepLabel).waitFor({ state: 'detached' });
  }
}

export async function pickDate(app, label, date) {
  await app.pressButton(label);
  await app.page.getByRole('dialog').getByLabel(label).fill(date);
  await app.pressSheetButton(app.t('common.done'));
}

/** Presses a button, and then the one with the same label in its confirmation sheet. */
export async function confirmAction(app, label) {
  await app.pressButton(label);
  await app.pressSheetButton(label);
}

export async function openProgram(app, title) {
  await app.openTab('programs');
  await app.fillField(app.t('programs.search'), title);
  await app.pressText(title);
}
