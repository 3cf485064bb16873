/** Each step starts on the member's Home, in English. */

export async function recordDeposit(app, amount) {
  await app.pressButton('Record deposit');
  await app.fillField('Amount', amount);
  await app.pressButton(/^Record .*\d/);
}

export async function enterAllocation(app, programTitle, amount) {
  await app.pressButton('Allocate');
  await app.fillField('Search by trade, city or provider', programTitle);
  await app.pressText(programTitle);
  await app.fillField('Amount', amount);
  await app.pressButton('Continue');
}

export async function allocateFunds(app, programTitle, amount) {
  await enterAllocation(app, programTitle, amount);
  await app.pressSheetButton(/^Allocate /);
}
