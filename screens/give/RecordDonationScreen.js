import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { formatParsedAmount, parseAmountInput } from '../../components/form/amountInput';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { DonationAmountCard } from '../../components/give/DonationAmountCard';
import { FormScreen } from '../../components/screen/FormScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { DONATION_METHOD_ICONS } from '../../constants/giving';
import { useAppForm } from '../../hooks/useAppForm';
import { useRecord } from '../../hooks/useRecord';
import { formatAmountInput } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { getTodayString } from '../../utils/dates';

const RECORDABLE_METHODS = ['cash', 'bank', 'paypal', 'other'];

/**
 * Route params: `draft`, a rejected outbox item, or `prefill`, part of a DonationRecordPayload that
 * includes `projectId`.
 */
export function RecordDonationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draft, prefill = draft.payload } = route.params;
  const project = useRecord('projects', prefill.projectId);
  const form = useAppForm(
    {
      amount: prefill.amountMinor ? formatAmountInput(prefill.amountMinor, prefill.currency) : '',
      method: prefill.method ?? 'cash',
      date: prefill.date ?? getTodayString(),
      note: prefill.note ?? '',
    },
    draft,
  );
  const [amountText, method] = useWatch({ control: form.control, name: ['amount', 'method'] });
  if (!project) {
    return <MissingRecordScreen title={t('give.record.title')} />;
  }
  const { currency } = project;
  const amount = formatParsedAmount(amountText, currency);

  async function saveDonation({ date, note }) {
    await form.saveOp('donation.record', {
      projectId: project.id,
      amountMinor: parseAmountInput(amountText, currency),
      currency,
      method,
      date,
      note: note.trim(),
    });
    showSuccessToast(t('give.record.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('give.record.title')}
      subtitle={isolateText(project.title)}
      submitLabel={amount ? t('wallet.deposit.recordAmount', { amount }) : t('common.save')}
      disabledReason={project.status === 'live' ? undefined : t('errors.project_not_live')}
      onSubmit={saveDonation}
    >
      <DonationAmountCard currency={currency} />
      <SelectField
        name="method"
        label={t('give.donation.method')}
        icon={DONATION_METHOD_ICONS[method]}
        options={RECORDABLE_METHODS.map((value) => ({ value, label: t(`give.methods.${value}`) }))}
      />
      <DateField name="date" label={t('form.date')} maximumDate={getTodayString()} />
      <TextField
        name="note"
        label={t('form.note')}
        icon="create-outline"
        limits={fieldLimits['donation.record'].note}
        isOptional
      />
      <Notice message={t('wallet.deposit.recordOnly')} />
    </FormScreen>
  );
}
