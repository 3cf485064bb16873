import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import countryCurrencies from '../../constants/countryCurrencies.json';
import fieldLimits from '../../constants/fieldLimits.json';
import { CountryField } from '../form/CountryField';
import { CurrencyField } from '../form/CurrencyField';
import { TextField } from '../form/TextField';

/** @returns {import('../../api/schema').components['schemas']['UserUpdatePayload']} */
export function buildProfilePayload({ displayName, country, currency }) {
  return { displayName: displayName.trim(), country, currency };
}

/** Name, country and currency. Choosing a country suggests its currency. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { watch, setValue } = useFormContext();

  useEffect(() => {
    const subscription = watch(({ country }, { name }) => {
      if (name === 'country' && countryCurrencies[country]) {
        setValue('currency', countryCurrencies[country], { shouldValidate: true });
      }
    });
    return subscription.unsubscribe;
  }, [setValue, watch]);

  return (
    <>
      <TextField
        name="displayName"
        label={t('settings.displayName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        limits={fieldLimits['user.update'].displayName}
      />
      <CountryField />
      <CurrencyField
        label={t('settings.preferredCurrency')}
        hint={t('settings.preferredCurrencyHint')}
      />
    </>
  );
}
