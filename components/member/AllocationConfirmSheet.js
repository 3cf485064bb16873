import { useTranslation } from 'react-i18next';

import { formatMoney, formatPercent } from '../../locales/format';
import { calculatePercent } from '../../utils/money';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DetailRow } from '../common/DetailRow';
import { Column } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { RowGroup } from '../common/RowGroup';
import { Caption } from '../common/Text';
import { ProgramSummary } from '../programs/ProgramSummary';

/** @param {{program: import('../../api/schema').components['schemas']['Program']}} props */
export function AllocationConfirmSheet({
  program,
  amountMinor,
  availableMinor,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { currency, fundedMinor, fundingGoalMinor } = program;
  const amount = formatMoney(amountMinor, currency);
  const percentBefore = calculatePercent(fundedMinor, fundingGoalMinor);
  const percentAfter = calculatePercent(fundedMinor + amountMinor, fundingGoalMinor);

  return (
    <ConfirmSheet
      title={t('wallet.allocation.confirmTitle')}
      confirmLabel={t('wallet.allocation.allocateAmount', { amount })}
      cancelLabel={t('wallet.allocation.changeAmount')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ProgramSummary program={program} value={amount} />
      <Column gap="sm">
        <ProgressBar
          label={t('programs.funding')}
          percent={percentBefore}
          previewPercent={percentAfter}
        />
        {percentAfter > percentBefore && (
          <Caption>
            {t('wallet.allocation.fundingChange', {
              before: formatPercent(percentBefore),
              after: formatPercent(percentAfter),
            })}
          </Caption>
        )}
      </Column>
      <RowGroup>
        <DetailRow
          label={t('wallet.allocation.availableNow')}
          value={formatMoney(availableMinor, currency)}
        />
        <DetailRow
          label={t('wallet.allocation.availableAfter')}
          value={formatMoney(availableMinor - amountMinor, currency)}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
