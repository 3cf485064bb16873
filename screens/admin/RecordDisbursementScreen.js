import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnreceivedNotice } from '../../components/admin/programs/UnreceivedNotice';
import { useAdminForm, useDisabledReason } from '../../components/admin/useAdminOps';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { AmountCard } from '../../components/form/AmountCard';
import { formatParsedAmount, parseAmountInput } from '../../components/form/amountInput';
import { DateField } from '../../components/form/DateField';
import { MaximumAmountButton } from '../../components/form/MaximumAmountButton';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { joinCaption } from '../../locales/format';
import { getTodayString } from '../../utils/dates';

/**
 * Route params: `program` and its `funding`. They are not fetched again here: after a lost response,
 * the new totals would make the retry of a committed payment fail validation.
 */
export function RecordDisbursementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { program, funding } = route.params;
  const { currency } = program;
  const undisbursedMinor = program.fundedMinor - program.disbursedMinor;
  const form = useAdminForm({ amount: '', date: getTodayString(), note: '' });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = formatParsedAmount(amountText, currency);
  const disabledReason = useDisabledReason(program.contractorUserId);

  async function saveDisbursement({ date, note }) {
    await form.sendOp('disbursement.create', {
      programId: program.id,
      amountMinor: parseAmountInput(amountText, currency),
      currency,
      date,
      note: note.trim(),
    });
    showSuccessToast(t('accounting.disbursements.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('accounting.disbursements.record')}
      subtitle={joinCaption(program.title, program.orgName)}
      submitLabel={
        amount ? t('wallet.deposit.recordAmount', { amount }) : t('accounting.disbursements.record')
      }
      disabledReason={disabledReason}
      onSubmit={saveDisbursement}
    >
      {form.isOutcomeUnknown ? (
        // If the payment was committed, the server would ignore an edit.
        <Notice tone="danger" title={amount} message={t('accounting.disbursements.unconfirmed')} />
      ) : (
        <>
          <UnreceivedNotice funding={funding} currency={currency} />
          <AmountCard
            name="amount"
            label={t('form.amount')}
            currency={currency}
            maximumMinor={undisbursedMinor}
          />
          <MaximumAmountButton name="amount" amountMinor={undisbursedMinor} currency={currency} />
          <DateField name="date" label={t('form.date')} maximumDate={getTodayString()} />
          <TextField
            name="note"
            label={t('form.note')}
            icon="create-outline"
            limits={fieldLimits['disbursement.create'].note}
            isOptional
          />
          <Notice message={t('accounting.disbursements.recordOnly')} />
        </>
      )}
    </FormScreen>
  );
}
