import { useTranslation } from 'react-i18next';

import { useAdminForm, useDisabledReason } from '../../components/admin/useAdminOps';
import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { CurrencyField } from '../../components/form/CurrencyField';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { formatErrorCode } from '../../locales/format';
import { parseAccountNumber } from '../../utils/accountNumber';

const LIMITS = fieldLimits['paymentInstruction.create'];

/** The number may be in any bank's format, so only a mistyped IBAN is refused. */
function validateChecksum(text) {
  const { error } = parseAccountNumber(text);
  return error === 'invalid_checksum' ? formatErrorCode(error) : undefined;
}

/** Route param: `instruction`, absent for a new one. */
export function InstructionEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['PaymentInstruction'] | undefined} */
  const instruction = route.params?.instruction;
  const form = useAdminForm({
    currency: '',
    holderName: instruction?.holderName ?? '',
    bankName: instruction?.bankName ?? '',
    accountNumber: instruction?.accountNumber ?? '',
    note: instruction?.note ?? '',
  });
  const disabledReason = useDisabledReason();

  async function saveInstruction({ currency, holderName, bankName, accountNumber, note }) {
    const details = {
      holderName: holderName.trim(),
      bankName: bankName.trim(),
      accountNumber: accountNumber.trim(),
      note: note.trim(),
    };
    await (instruction
      ? form.sendOp('paymentInstruction.update', { id: instruction.id, ...details })
      : form.sendOp('paymentInstruction.create', { currency, ...details }));
    showSuccessToast(t('accounting.instructions.saved'));
    navigation.goBack();
  }

  async function deleteInstruction() {
    await form.sendOp('paymentInstruction.delete', { id: instruction.id });
    showSuccessToast(t('accounting.instructions.deleted'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('accounting.instructions.title')}
      subtitle={instruction?.currency}
      submitLabel={t('common.save')}
      disabledReason={disabledReason}
      onSubmit={saveInstruction}
    >
      {!instruction && <CurrencyField label={t('form.currency')} />}
      <TextField
        name="holderName"
        label={t('wallet.bank.holderName')}
        icon="person-outline"
        limits={LIMITS.holderName}
      />
      <TextField
        name="bankName"
        label={t('wallet.bank.bankName')}
        icon="business-outline"
        limits={LIMITS.bankName}
      />
      <TextField
        name="accountNumber"
        label={t('wallet.bank.accountNumber')}
        icon="card-outline"
        limits={LIMITS.accountNumber}
        validate={validateChecksum}
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
      <TextField name="note" label={t('form.note')} limits={LIMITS.note} isOptional multiline />
      <Notice tone="warning" message={t('accounting.instructions.checkDetails')} />
      {instruction && (
        <ConfirmButton
          label={t('accounting.instructions.delete')}
          icon="trash-outline"
          variant="danger"
          disabledReason={disabledReason}
          title={instruction.bankName}
          message={t('accounting.instructions.deleteMessage', { currency: instruction.currency })}
          onConfirm={deleteInstruction}
        />
      )}
    </FormScreen>
  );
}
