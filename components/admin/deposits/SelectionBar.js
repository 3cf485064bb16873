import { useTranslation } from 'react-i18next';

import { buildDepositTarget } from './depositTarget';
import { formatMoney } from '../../../locales/format';
import { DetailRow } from '../../common/DetailRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { DecisionBar } from '../DecisionBar';

function sumByCurrency(items) {
  const totals = {};
  for (const { deposit } of items) {
    totals[deposit.currency] = (totals[deposit.currency] ?? 0) + deposit.amountMinor;
  }
  return totals;
}

/**
 * Decides the selected deposits together. An approval first shows their total in each currency.
 *
 * @param {{items: import('./depositTarget').AdminDeposit[], onClear: () => void}} props
 */
export function SelectionBar({ items, onClear }) {
  const { t } = useTranslation();
  const subject = t('accounting.deposits.selectedCount', { count: items.length });
  return (
    <>
      <SectionHeader
        title={subject}
        actionLabel={t('accounting.deposits.clearSelection')}
        onAction={onClear}
      />
      <DecisionBar entity="deposit" targets={items.map(buildDepositTarget)} subject={subject}>
        <RowGroup>
          {Object.entries(sumByCurrency(items)).map(([currency, totalMinor]) => (
            <DetailRow
              key={currency}
              label={t('accounting.deposits.total', { currency })}
              value={formatMoney(totalMinor, currency)}
            />
          ))}
        </RowGroup>
      </DecisionBar>
    </>
  );
}
