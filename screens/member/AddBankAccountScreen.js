import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { CountryField } from '../../components/form/CountryField';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';
import { formatErrorCode } from '../../locales/format';
import { selectUser } from '../../store/selectors/user';
import { parseAccountNumber } from '../../utils/accountNumber';

const LIMITS = fieldLimits['bankAccount.create'];

function validateAccountNumber(text) {
  const { error } = parseAccountNumber(text);
  return error && formatErrorCode(error);
}

export function AddBankAccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const user = useSelector(selectUser);
  const form = useAppForm(
    {
      holderName: draft?.payload.holderName ?? user.displayName,
      bankName: draft?.payload.bankName ?? '',
      country: draft?.payload.country ?? user.country,
      accountNumber: '',
    },
    draft,
  );

  async function saveAccount({ holderName, bankName, country, accountNumber }) {
    const { last4 } = parseAccountNumber(accountNumber);
    await form.saveOp('bankAccount.create', {
      holderName: holderName.trim(),
      bankName: bankName.trim(),
      country,
      last4,
    });
    showSuccessToast(t('wallet.bank.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('wallet.bank.add')}
      submitLabel={t('common.save')}
      onSubmit={saveAccount}
    >
      <TextField
        name="holderName"
        label={t('wallet.bank.holderName')}
        icon="person-outline"
        autoCapitalize="words"
        limits={LIMITS.holderName}
      />
      <TextField
        name="bankName"
        label={t('wallet.bank.bankName')}
        icon="business-outline"
        autoCapitalize="words"
        limits={LIMITS.bankName}
      />
      <CountryField />
      <TextField
        name="accountNumber"
        label={t('wallet.bank.accountNumber')}
        icon="keypad-outline"
        autoCapitalize="characters"
        isLeftToRight
        autoComplete="off"
        autoCorrect={false}
        validate={validateAccountNumber}
      />
      <Notice icon="lock-closed-outline" message={t('wallet.bank.recordOnly')} />
    </FormScreen>
  );
}
