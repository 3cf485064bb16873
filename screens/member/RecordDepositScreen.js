import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { AmountCard } from '../../components/form/AmountCard';
import { formatParsedAmount, parseAmountInput } from '../../components/form/amountInput';
import { CurrencyPill } from '../../components/form/CurrencyField';
import { DateField } from '../../components/form/DateField';
import { OptionField } from '../../components/form/OptionField';
import { TextField } from '../../components/form/TextField';
import { BankAccountField } from '../../components/member/BankAccountField';
import { FormScreen } from '../../components/screen/FormScreen';
import { DEPOSIT_KIND_ICONS } from '../../constants/deposits';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';
import { useRecord } from '../../hooks/useRecord';
import { formatAmountInput } from '../../locales/format';
import { selectHasOpenProgram } from '../../store/selectors/programs';
import { selectUser } from '../../store/selectors/user';
import { getTodayString } from '../../utils/dates';

/** Route params: `draft`, a rejected outbox item, or `prefill`, part of a DepositCreatePayload. */
export function RecordDepositScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draft, prefill = draft?.payload ?? {} } = route.params ?? {};
  const user = useSelector(selectUser);
  const bankAccount = useRecord('bankAccounts', prefill.bankAccountId);
  const form = useAppForm(
    {
      amount: prefill.amountMinor ? formatAmountInput(prefill.amountMinor, prefill.currency) : '',
      currency: prefill.currency ?? user.currency,
      kind: prefill.kind ?? 'zakat',
      date: prefill.date ?? getTodayString(),
      bankAccountId: bankAccount?.id ?? '',
      note: prefill.note ?? '',
    },
    draft,
  );
  const [amountText, currency] = useWatch({ control: form.control, name: ['amount', 'currency'] });
  const hasOpenProgram = useSelector((state) => selectHasOpenProgram(state, currency));
  const amount = formatParsedAmount(amountText, currency);

  async function saveDeposit({ kind, date, bankAccountId, note }) {
    await form.saveOp('deposit.create', {
      kind,
      amountMinor: parseAmountInput(amountText, currency),
      currency,
      date,
      bankAccountId: bankAccountId || null,
      note: note.trim(),
    });
    showSuccessToast(t('wallet.deposit.saved'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const kindOptions = Object.entries(DEPOSIT_KIND_ICONS).map(([kind, icon]) => ({
    value: kind,
    icon,
    label: t(`wallet.kinds.${kind}`),
    caption: t(`wallet.kindCaptions.${kind}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t('wallet.recordDeposit')}
      submitLabel={
        amount ? t('wallet.deposit.recordAmount', { amount }) : t('wallet.recordDeposit')
      }
      onSubmit={saveDeposit}
    >
      <AmountCard
        name="amount"
        label={t('form.amount')}
        currency={currency}
        currencyControl={<CurrencyPill />}
      />
      {!hasOpenProgram && (
        <Notice tone="warning" message={t('wallet.deposit.noOpenProgram', { currency })} />
      )}
      <OptionField name="kind" label={t('wallet.deposit.kind')} options={kindOptions} isCompact />
      <DateField name="date" label={t('form.date')} maximumDate={getTodayString()} />
      <BankAccountField name="bankAccountId" />
      <TextField
        name="note"
        label={t('form.note')}
        icon="create-outline"
        placeholder={t('wallet.deposit.notePlaceholder')}
        limits={fieldLimits['deposit.create'].note}
        isOptional
      />
      <Notice message={t('wallet.deposit.recordOnly')} />
    </FormScreen>
  );
}
