import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountInput, formatMoney } from '../../locales/format';
import { Button } from '../common/Button';

/** Fills the amount field `name` with amountMinor. */
export function MaximumAmountButton({ name, amountMinor, currency }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  return (
    <Button
      label={t('wallet.allocation.useLargest', { amount: formatMoney(amountMinor, currency) })}
      variant="tinted"
      onPress={() =>
        setValue(name, formatAmountInput(amountMinor, currency), {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}
