import { useTranslation } from 'react-i18next';

import { convertToMinor } from '../../utils/money';
import { AmountCard } from '../form/AmountCard';

const MIN_DONATION_MAJOR = 1;

/** The form field `amount`, within the limits of a donation. */
export function DonationAmountCard({ currency }) {
  const { t } = useTranslation();
  return (
    <AmountCard
      name="amount"
      label={t('form.amount')}
      currency={currency}
      minimumMinor={convertToMinor(MIN_DONATION_MAJOR, currency)}
    />
  );
}
