import { useTranslation } from 'react-i18next';

import { buildDepositTarget } from './depositTarget';
import { formatMoney } from '../../../locales/format';
import { listCurrencies, sumAmounts } from '../../../utils/totals';
import { DetailRow } from '../../common/DetailRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { DecisionBar } from '../DecisionBar';

/**
 * Decides the selected deposits together. An approval first shows their total in each currency.
 *
 * @param {{items: import('./depositTarget').AdminDeposit[], onClear: () => void}} props
 */
export function SelectionBar({ items, onClear }) {
  const { t } = useTranslation();
  const deposits = items.map((item) => item.deposit);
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
          {listCurrencies(deposits).map((currency) => (
            <DetailRow
              key={currency}
              label={t('accounting.deposits.total', { currency })}
              value={formatMoney(sumAmounts(deposits, currency), currency)}
            />
          ))}
        </RowGroup>
      </DecisionBar>
    </>
  );
}
