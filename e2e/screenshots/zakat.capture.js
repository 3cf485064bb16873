import { test } from './fixtures';
import { createUser, signInThroughApi } from '../support/apiUser';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('Zakat year and calculator', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('amina');
  await app.pressText(t('zakat.year.setDate'));
  await app.selectOption(t('zakat.year.month'), '9');
  await app.selectOption(t('zakat.year.day'), '1');
  await app.pressText(t('zakat.reminder.label'));
  await captureScreen('zakat-year');
  await app.pressButton(t('common.save'));
  await app.launch();

  await app.pressButton(t('zakat.calculator.open'));
  await app.fillField(t('zakat.assets.cash'), '42000');
  await app.fillField(t('zakat.assets.tradeGoods'), '20000');
  await captureScreen('zakat-calculator');
  await app.pressButton(t('zakat.metals.gold.add'));
  await app.fillField(t('zakat.calculator.weight'), '170');
  await app.fillField(t('zakat.metals.gold.purity'), '21');
  await scrollToTop(app.getByText(t('zakat.calculator.metalsTitle')));
  await captureScreen('zakat-calculator-metals');
  await app.fillField(t('zakat.debts'), '1200');
  await app.fillField(t('zakat.metals.gold.price'), '84.5');
  await app.pressButton(t('zakat.calculator.submit'));
  await captureScreen('zakat-calculator-error');
  await app.fillField(t('zakat.metals.silver.price'), '0.985');
  await app.pressButton(t('zakat.calculator.submit'));
  await captureScreen('zakat-result');

  await app.launch();
  await scrollToTop(app.getByText(t('wallet.impact.title')));
  await captureScreen('zakat-home');
  await app.pressText(t('activity.deposit.create.zakat'));
  await captureScreen('zakat-payment-instructions');
  await app.goBack();
  await app.pressButton(`${t('common.seeAll')}: ${t('wallet.impact.title')}`);
  await app.pressText('House wiring');
  await scrollToTop(app.getByText(t('zakat.timeline.title')));
  await captureScreen('zakat-timeline');
});

test('member with no records', async ({ app, server, captureScreen }) => {
  const { t } = app;
  await createUser(server, 'Maryam', 'member');
  await app.launchAs('Maryam');
  await scrollToTop(app.getByText(t('zakat.title')));
  await captureScreen('zakat-home-empty');
  await app.pressButton(t('statement.title'));
  await captureScreen('zakat-statement-empty');
  await app.goBack();
  await app.pressButton(t('zakat.calculator.open'));
  await app.fillField(t('zakat.assets.cash'), '300');
  await app.fillField(t('zakat.metals.silver.price'), '1');
  await app.pressButton(t('zakat.calculator.submit'));
  await captureScreen('zakat-result-below-nisab');
});

test('statement of several pages', async ({ app, server, appearance, captureScreen }) => {
  const { t, page } = app;
  const member = await signInThroughApi(server, 'amina');
  const [{ year }] = server.queryDatabase(
    'SELECT mode() WITHIN GROUP (ORDER BY extract(year FROM created_at)) AS year FROM allocations',
  );
  for (let day = 10; day < 25; day += 1) {
    await member.sendOp('deposit.create', {
      kind: 'sadaqah',
      amountMinor: 10_00,
      currency: 'USD',
      date: `${year}-01-${day}`,
      note: day % 2 === 0 ? 'صدقة عن الوالدين' : 'For <family> & friends',
    });
  }
  await app.launchAs('amina');
  await app.pressButton(t('statement.title'));
  await app.pressText(
    await page.evaluate((value) => value.toLocaleString(undefined, { useGrouping: false }), year),
  );
  await captureScreen('zakat-statement');

  const [documentPage] = await Promise.all([
    page.waitForEvent('popup'),
    app.pressButton(t('statement.share')),
  ]);
  await documentPage.waitForLoadState();
  await documentPage.pdf({
    path: `screenshots/statement-${appearance.language}.pdf`,
    format: 'A4',
  });
});
