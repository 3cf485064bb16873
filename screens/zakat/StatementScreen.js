import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { FilterChips } from '../../components/common/Chips';
import { DetailRow } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { StatStrip } from '../../components/common/StatStrip';
import { Screen } from '../../components/screen/Screen';
import { buildStatementDocument } from '../../components/zakat/statement/statementDocument';
import { PAYMENT_STATUSES } from '../../constants/statement';
import { useServices } from '../../hooks/useServices';
import { formatMoney, formatNumber, formatYear } from '../../locales/format';
import { selectStatement, selectStatementYears } from '../../store/selectors/statement';
import { listCurrencies, sumAmounts } from '../../utils/totals';

export function StatementScreen({ navigation }) {
  const { t } = useTranslation();
  const { sharePdf } = useServices();
  const years = useSelector(selectStatementYears);
  const [selectedYear, setSelectedYear] = useState(null);
  const year = years.includes(selectedYear) ? selectedYear : years[0];
  const statement = useSelector((state) => selectStatement(state, year));
  const { deposits, allocations, donations, payments } = statement;

  if (years.length === 0) {
    return (
      <Screen title={t('statement.title')}>
        <EmptyState
          icon="document-text-outline"
          title={t('activity.emptyTitle')}
          message={t('statement.emptyMessage')}
          actionLabel={t('wallet.recordDeposit')}
          onAction={() => navigation.navigate('RecordDeposit')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('statement.title')}
      footer={
        <Button
          label={t('statement.share')}
          icon="share-outline"
          onPress={() => sharePdf(buildStatementDocument(statement))}
        />
      }
    >
      <FilterChips
        options={years.map((value) => ({ value, label: formatYear(value) }))}
        value={year}
        onChange={setSelectedYear}
      />
      <Hero>
        <HeroAmount label={t('statement.documentTitle')} amount={formatYear(year)} />
        <StatStrip
          isOnHero
          stats={[
            { label: t('activity.filters.deposit'), value: formatNumber(deposits.length) },
            { label: t('activity.filters.allocation'), value: formatNumber(allocations.length) },
            { label: t('activity.filters.donation'), value: formatNumber(donations.length) },
          ]}
        />
      </Hero>
      {Object.keys(PAYMENT_STATUSES).map((status) => (
        <StatusTotals
          key={status}
          status={status}
          lines={payments.filter((line) => line.status === status)}
        />
      ))}
    </Screen>
  );
}

function StatusTotals({ status, lines }) {
  const { t } = useTranslation();
  return (
    lines.length > 0 && (
      <RowGroup>
        <ListRow
          {...PAYMENT_STATUSES[status]}
          title={t(`statement.statuses.${status}`)}
          caption={t(`statement.statusCaptions.${status}`)}
        />
        {listCurrencies(lines).map((currency) => (
          <DetailRow
            key={currency}
            label={t('statement.total', { currency })}
            value={formatMoney(sumAmounts(lines, currency), currency)}
          />
        ))}
      </RowGroup>
    )
  );
}
