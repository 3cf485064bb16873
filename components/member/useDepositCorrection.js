import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMoney } from '../../locales/format';
import { selectOriginalDepositAmounts } from '../../store/selectors/wallet';

/**
 * Describes a reviewer's change to the amount of deposit, if there was one.
 *
 * @param {import('../../api/schema').components['schemas']['Deposit']} [deposit]
 */
export function useDepositCorrection(deposit) {
  const { t } = useTranslation();
  const originalMinor = useSelector((state) =>
    deposit?.status === 'received'
      ? selectOriginalDepositAmounts(state).get(deposit.id)
      : undefined,
  );
  if (originalMinor === undefined || originalMinor === deposit.amountMinor) {
    return undefined;
  }
  return {
    deltaMinor: deposit.amountMinor - originalMinor,
    description: t('activity.deposit.correct', {
      before: formatMoney(originalMinor, deposit.currency),
      after: formatMoney(deposit.amountMinor, deposit.currency),
    }),
  };
}
