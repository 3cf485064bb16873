import { STATEMENT_STYLES } from './statementStyles';
import { renderLines, renderOutcomes, renderStatus, renderSummary } from './statementTables';
import { PAYMENT_STATUSES } from '../../../constants/statement';
import {
  formatDate,
  formatMoney,
  formatTime,
  formatYear,
  joinCaption,
} from '../../../locales/format';
import { getDirection, i18n } from '../../../locales/i18n';
import { buildStarPath } from '../../../theme/starPath';
import { getTodayString } from '../../../utils/dates';
import { html } from '../../../utils/html';
import { listCurrencies, sumAmounts } from '../../../utils/totals';

/**
 * Returns the argument of `sharePdf`, in the current language. The page loads no resource.
 *
 * @param {import('../../../store/selectors/statement').Statement} statement
 */
export function buildStatementDocument(statement) {
  const title = `${i18n.t('statement.documentTitle')} ${formatYear(statement.year)}`;
  const page = html`<!doctype html>
    <html lang="${i18n.language}" dir="${getDirection()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STATEMENT_STYLES}
      </head>
      <body>
        ${[
          renderHeader(statement, title),
          renderSummary(statement.payments),
          renderLegend(statement),
          renderLines(i18n.t('activity.filters.deposit'), statement.deposits),
          renderLines(
            i18n.t('activity.filters.allocation'),
            statement.allocations,
            formatAllocatedTotals(statement.allocations),
          ),
          renderLines(i18n.t('activity.filters.donation'), statement.donations),
          renderOutcomes(statement.programs),
        ]}
      </body>
    </html>`;
  return { html: page.text, fileName: `hirfa-statement-${statement.year}.pdf`, title };
}

function formatAllocatedTotals(allocations) {
  return joinCaption(
    ...listCurrencies(allocations).map((currency) =>
      i18n.t('statement.allocatedTotal', {
        amount: formatMoney(sumAmounts(allocations, currency), currency),
      }),
    ),
  );
}

function renderHeader({ year, user }, title) {
  const period = i18n.t('programs.dateRange', {
    start: formatDate(`${year}-01-01`),
    end: formatDate(`${year}-12-31`),
  });
  const details = [
    [i18n.t('common.roles.member'), user.displayName],
    [i18n.t('zakat.payment.reference'), user.paymentReference],
    [i18n.t('statement.createdOn'), formatDate(getTodayString())],
  ];
  return html`<header>
      <div>
        <p class="brand">${i18n.t('common.appName')}</p>
        <h1>${title}</h1>
        <p>${period}</p>
      </div>
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <path class="outline" d="${buildStarPath(50, 50, 48)}" />
        <path d="${buildStarPath(50, 50, 35)}" />
      </svg>
    </header>
    <dl>
      ${details.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd><bdi>${value}</bdi></dd>
          </div>`,
      )}
    </dl>`;
}

function renderLegend({ payments, syncedAt, pendingItemCount }) {
  const syncState = joinCaption(
    i18n.t('sync.lastSynced', { time: `${formatDate(syncedAt)} ${formatTime(syncedAt)}` }),
    pendingItemCount > 0 && i18n.t('sync.pendingCount', { count: pendingItemCount }),
  );
  const definitions = Object.keys(PAYMENT_STATUSES)
    .filter((status) => payments.some((line) => line.status === status))
    .map(
      (status) =>
        html`<p>${renderStatus(status)} ${i18n.t(`statement.statusCaptions.${status}`)}</p>`,
    );
  return html`<aside>
    ${definitions}
    <p>${i18n.t('statement.scope')}</p>
    <p>${syncState}</p>
  </aside>`;
}
