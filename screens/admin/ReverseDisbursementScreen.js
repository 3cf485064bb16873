import { useTranslation } from 'react-i18next';

import { useAdminForm, useDisabledReason } from '../../components/admin/useAdminOps';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { formatDate, formatMoney, joinCaption } from '../../locales/format';

/** Route param: `disbursement`. */
export function ReverseDisbursementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, amountMinor, currency, date, contractorUserId } = route.params.disbursement;
  const form = useAdminForm({ reversalNote: '' });
  const disabledReason = useDisabledReason(contractorUserId);

  async function reverseDisbursement({ reversalNote }) {
    await form.sendOp('disbursement.reverse', { id, reversalNote: reversalNote.trim() });
    showSuccessToast(t('accounting.disbursements.reversed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('accounting.disbursements.reverse')}
      subtitle={joinCaption(formatMoney(amountMinor, currency), formatDate(date))}
      submitLabel={t('accounting.disbursements.reverse')}
      submitVariant="danger"
      disabledReason={disabledReason}
      onSubmit={reverseDisbursement}
    >
      <Notice tone="warning" message={t('accounting.disbursements.reversalMessage')} />
      <TextField
        name="reversalNote"
        label={t('admin.review.reason')}
        limits={fieldLimits['disbursement.reverse'].reversalNote}
        multiline
      />
    </FormScreen>
  );
}
