import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatBankAccount } from '../../locales/format';
import { selectBankAccounts } from '../../store/selectors/wallet';
import { Button } from '../common/Button';
import { Field } from '../form/Field';
import { SelectField } from '../form/SelectField';

/** An optional choice among the member's bank accounts, or a link that adds the first. */
export function BankAccountField({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useSelector(selectBankAccounts);
  const label = t('wallet.bank.account');

  if (accounts.length === 0) {
    return (
      <Field label={label} isOptional>
        <Button
          label={t('wallet.bank.add')}
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('AddBankAccount')}
        />
      </Field>
    );
  }
  const options = accounts.map((account) => ({
    value: account.id,
    label: formatBankAccount(account),
  }));
  return (
    <SelectField name={name} label={label} icon="business-outline" options={options} isOptional />
  );
}
