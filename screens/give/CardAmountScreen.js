import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/common/Notice';
import { formatParsedAmount, parseAmountInput } from '../../components/form/amountInput';
import { DonationAmountCard } from '../../components/give/DonationAmountCard';
import { PresetAmounts } from '../../components/give/PresetAmounts';
import { ProjectSummaryCard } from '../../components/give/ProjectSummaryCard';
import { FormScreen } from '../../components/screen/FormScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useRecord } from '../../hooks/useRecord';
import { formatErrorCode } from '../../locales/format';
import { startCheckout } from '../../store/giving';
import { selectIsOnline } from '../../store/syncSlice';

const AMOUNT_ERROR_CODES = ['amount_too_small', 'amount_too_large', 'amount_not_chargeable'];

/** Route param: `projectId`. */
export function CardAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const project = useRecord('projects', route.params.projectId);
  const isOnline = useSelector(selectIsOnline);
  const form = useAppForm({ amount: '' });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const [errorMessage, setErrorMessage] = useState(null);
  if (!project) {
    return <MissingRecordScreen title={t('give.card.pay')} />;
  }
  const { id: projectId, currency } = project;
  const amount = formatParsedAmount(amountText, currency);

  async function openCheckout() {
    const payload = { projectId, amountMinor: parseAmountInput(amountText, currency), currency };
    setErrorMessage(null);
    try {
      const params = await dispatch(
        startCheckout({ clientId: form.getClientId(payload), ...payload }),
      );
      // The user may have left during the request, and `replace` acts on the current route.
      if (navigation.isFocused()) {
        form.markSaved();
        navigation.replace('CardPayment', params);
      }
    } catch ({ code }) {
      if (AMOUNT_ERROR_CODES.includes(code)) {
        form.setError('amount', { message: formatErrorCode(code) });
      } else {
        setErrorMessage(formatErrorCode(code));
      }
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('give.card.pay')}
      submitLabel={amount ? t('give.card.giveAmount', { amount }) : t('common.continue')}
      disabledReason={isOnline ? undefined : t('errors.offline')}
      onSubmit={openCheckout}
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <DonationAmountCard currency={currency} />
      <PresetAmounts name="amount" currency={currency} />
      <ProjectSummaryCard project={project} />
      <Notice icon="lock-closed-outline" message={t('give.card.security')} />
    </FormScreen>
  );
}
