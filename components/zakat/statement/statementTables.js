import { PAYMENT_STATUSES } from '../../../constants/statement';
import { formatDate, formatMoney, formatNumber, joinCaption } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';
import { html } from '../../../utils/html';
import { listCurrencies, sumAmounts } from '../../../utils/totals';

/** @typedef {import('../../../store/selectors/statement').StatementLine} StatementLine */

const PAYMENT_KINDS = ['zakat', 'sadaqah', 'donation'];

/**
 * Renders a titled table, or nothing if rows is empty.
 *
 * @param {{label: string, className: string, renderCell: (row: object) => unknown}[]} columns
 */
function renderTable(title, rows, columns, caption = '') {
  if (rows.length === 0) {
    return '';
  }
  const renderRow = (row) =>
    html`<tr>
      ${columns.map(
        ({ className, renderCell }) => html`<td class="${className}">${renderCell(row)}</td>`,
      )}
    </tr>`;
  // The title is in the table's head so that it repeats on each page, and never ends one.
  return html`<table aria-label="${title}">
    <thead>
      <tr>
        <td class="title" colspan="${columns.length}">
          <h2>${title}</h2>
          <small>${caption}</small>
        </td>
      </tr>
      <tr>
        ${columns.map(({ className, label }) => html`<th class="${className}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderDescription(title, caption) {
  return html`<bdi>${title}</bdi><small><bdi>${caption}</bdi></small>`;
}

export function renderStatus(status) {
  return html`<span class="badge ${status}">${i18n.t(`statement.statuses.${status}`)}</span>`;
}

/** @param {StatementLine[]} payments */
export function renderSummary(payments) {
  const rows = PAYMENT_KINDS.flatMap((kind) => {
    const lines = payments.filter((line) => line.kind === kind);
    return listCurrencies(lines).map((currency) => ({ kind, currency, lines }));
  });
  const statusColumns = Object.keys(PAYMENT_STATUSES).map((status) => ({
    label: i18n.t(`statement.statuses.${status}`),
    className: 'figure',
    renderCell: ({ lines, currency }) => {
      const statusLines = lines.filter((line) => line.status === status);
      const totalMinor = sumAmounts(statusLines, currency);
      return totalMinor === 0 ? html`<small>—</small>` : formatMoney(totalMinor, currency);
    },
  }));
  return renderTable(i18n.t('statement.summary'), rows, [
    {
      label: i18n.t('wallet.deposit.kind'),
      className: 'text',
      renderCell: ({ kind, currency }) => joinCaption(i18n.t(`statement.kinds.${kind}`), currency),
    },
    ...statusColumns,
  ]);
}

/** @param {StatementLine} line */
function renderLineDescription({ kind, program, project, note, refundedMinor, currency }) {
  const refund =
    refundedMinor > 0 &&
    i18n.t('statement.refunded', { amount: formatMoney(refundedMinor, currency) });
  return renderDescription(
    (program ?? project)?.title ?? i18n.t(`statement.kinds.${kind}`),
    joinCaption(program?.orgName, note, refund),
  );
}

/** @param {StatementLine[]} lines */
export function renderLines(title, lines, caption) {
  const columns = [
    { label: i18n.t('form.date'), className: 'date', renderCell: (line) => formatDate(line.date) },
    { label: i18n.t('statement.details'), className: 'text', renderCell: renderLineDescription },
    {
      label: i18n.t('statement.status'),
      className: 'status',
      renderCell: (line) => renderStatus(line.status),
    },
    {
      label: i18n.t('form.amount'),
      className: 'figure',
      renderCell: (line) => formatMoney(line.amountMinor, line.currency),
    },
  ];
  return renderTable(title, lines, columns, caption);
}

/** @param {import('../../../api/schema').components['schemas']['Program'][]} programs */
export function renderOutcomes(programs) {
  const createCountColumn = (label, field) => ({
    label,
    className: 'figure count',
    renderCell: (program) => formatNumber(program[field]),
  });
  const columns = [
    {
      label: i18n.t('programs.detailTitle'),
      className: 'text',
      renderCell: ({ title, orgName, location }) =>
        renderDescription(title, joinCaption(orgName, location)),
    },
    createCountColumn(i18n.t('programs.enrolled'), 'enrollmentCount'),
    createCountColumn(i18n.t('programs.graduated'), 'graduateCount'),
    createCountColumn(i18n.t('programs.independent'), 'independentCount'),
    {
      label: i18n.t('zakat.timeline.disbursed'),
      className: 'figure',
      renderCell: (program) => formatMoney(program.disbursedMinor, program.currency),
    },
  ];
  const caption = i18n.t('statement.outcomesCaption');
  return renderTable(i18n.t('programs.outcomes'), programs, columns, caption);
}
