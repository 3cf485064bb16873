import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildDepositTarget } from '../../components/admin/deposits/depositTarget';
import { useDisabledReason } from '../../components/admin/useAdminOps';
import { useReview } from '../../components/admin/useReview';
import { Notice } from '../../components/common/Notice';
import { AmountCard } from '../../components/form/AmountCard';
import { formatParsedAmount, parseAmountInput } from '../../components/form/amountInput';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';
import { formatAmountInput } from '../../locales/format';

/** Approves a deposit with the amount that reached the bank. */
export function DepositCorrectionScreen({ route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['AdminDeposit']} */
  const { deposit, user } = route.params;
  const { currency } = deposit;
  const target = buildDepositTarget({ deposit, user });
  const form = useAppForm({
    amount: formatAmountInput(deposit.amountMinor, currency),
    reviewNote: '',
  });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = formatParsedAmount(amountText, currency);
  const submitReview = useReview('deposit', form.markSaved);
  const disabledReason = useDisabledReason(user.id);

  function approveDeposit({ reviewNote }) {
    return submitReview([target], {
      decision: 'approved',
      amountMinor: parseAmountInput(amountText, currency),
      reviewNote: reviewNote.trim(),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('accounting.deposits.correct')}
      subtitle={target.label}
      submitLabel={
        amount ? t('accounting.deposits.approveAmount', { amount }) : t('admin.review.approve')
      }
      disabledReason={disabledReason}
      onSubmit={approveDeposit}
    >
      <AmountCard name="amount" label={t('form.amount')} currency={currency} />
      <Notice message={t('accounting.deposits.correctionMessage')} />
      <TextField
        name="reviewNote"
        label={t('form.note')}
        icon="create-outline"
        limits={fieldLimits['deposit.review'].reviewNote}
        isOptional
      />
    </FormScreen>
  );
}
