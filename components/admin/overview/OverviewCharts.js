import { useTranslation } from 'react-i18next';

import { BarChart } from './BarChart';
import { MonthChart } from './MonthChart';
import { formatMoney, formatNumber, joinCaption } from '../../../locales/format';
import { Card } from '../../common/Card';
import { FilterChips } from '../../common/Chips';
import { Caption } from '../../common/Text';

const DEPOSIT_KINDS = ['zakat', 'sadaqah'];
const DEPOSIT_COLORS = { recorded: 'textMuted', received: 'primary' };
const FUND_COLORS = {
  unallocated: 'textMuted',
  allocated: 'primary',
  disbursed: 'success',
  donated: 'accent',
};
const FUNNEL_COLORS = {
  applicant: 'primary',
  eligible: 'primary',
  enrolled: 'primary',
  graduate: 'success',
  independent: 'success',
};

const CHARTS = { months: MonthsPanel, kinds: KindsPanel, funds: FundsPanel, funnel: FunnelPanel };

/** @param {import('./OverviewHero').OverviewProps & {chart: keyof CHARTS}} props */
export function OverviewCharts({ overview, chart, onChartChange }) {
  const { t } = useTranslation();
  const Panel = CHARTS[chart];
  return (
    <>
      <FilterChips
        options={Object.keys(CHARTS).map((value) => ({
          value,
          label: t(`accounting.charts.${value}`),
        }))}
        value={chart}
        onChange={onChartChange}
      />
      <Card>
        <Panel overview={overview} />
      </Card>
    </>
  );
}

function buildAmountBar(label, amountMinor, currency, color) {
  return { label, color, value: amountMinor, valueText: formatMoney(amountMinor, currency) };
}

function MonthsPanel({ overview: { months, currency } }) {
  const { t } = useTranslation();
  return months.length > 0 ? (
    <MonthChart months={months} currency={currency} />
  ) : (
    <Caption isCentered>{t('accounting.overview.noDeposits')}</Caption>
  );
}

function KindsPanel({ overview }) {
  const { t } = useTranslation();
  const bars = DEPOSIT_KINDS.flatMap((kind) =>
    Object.entries(DEPOSIT_COLORS).map(([status, color]) =>
      buildAmountBar(
        joinCaption(t(`wallet.kinds.${kind}`), t(`wallet.deposit.statuses.${status}`)),
        overview[status][`${kind}Minor`],
        overview.currency,
        color,
      ),
    ),
  );
  return (
    <>
      <BarChart bars={bars} />
      <Caption>{t('accounting.overview.kindsNote')}</Caption>
    </>
  );
}

function FundsPanel({ overview }) {
  const { t } = useTranslation();
  const bars = Object.entries(FUND_COLORS).map(([fund, color]) =>
    buildAmountBar(
      t(`accounting.funds.${fund}`),
      overview[`${fund}Minor`],
      overview.currency,
      color,
    ),
  );
  return (
    <>
      <BarChart bars={bars} />
      <Caption>{t('accounting.overview.fundsNote')}</Caption>
    </>
  );
}

function FunnelPanel({ overview: { funnel } }) {
  const { t } = useTranslation();
  const bars = Object.entries(FUNNEL_COLORS).map(([stage, color]) => {
    const value = funnel[`${stage}Count`];
    return { label: t(`accounting.funnel.${stage}`), value, valueText: formatNumber(value), color };
  });
  return (
    <>
      <BarChart bars={bars} isCentered />
      <Caption>{t('accounting.overview.funnelNote')}</Caption>
    </>
  );
}
