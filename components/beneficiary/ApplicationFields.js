import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { APPLICATION_LIMITS, buildPayload } from './applicationForm';
import { ApplicationSummary } from './ApplicationSummary';
import { CIRCUMSTANCE_ICONS } from '../../constants/circumstances';
import { toggleItem } from '../../utils/selection';
import { Notice } from '../common/Notice';
import { OptionGrid } from '../common/OptionGrid';
import { AmountCard } from '../form/AmountCard';
import { CountryField } from '../form/CountryField';
import { CurrencyPill } from '../form/CurrencyField';
import { PhoneField } from '../form/PhoneField';
import { TextField } from '../form/TextField';
import { useField } from '../form/useField';

export function IncomeFields() {
  const { t } = useTranslation();
  const currency = useWatch({ name: 'currency' });
  return (
    <>
      <AmountCard
        name="monthlyIncome"
        label={t('beneficiary.application.labels.monthlyIncome')}
        currency={currency}
        currencyControl={<CurrencyPill />}
        minimumMinor={APPLICATION_LIMITS.monthlyIncomeMinor.minimum}
        maximumMinor={APPLICATION_LIMITS.monthlyIncomeMinor.maximum}
      />
      <Notice message={t('beneficiary.application.incomeHint')} />
    </>
  );
}

export function CircumstanceFields() {
  const { t } = useTranslation();
  const { value: tags, onChange } = useField({ name: 'circumstanceTags', isOptional: true });
  return (
    <>
      <OptionGrid
        options={Object.entries(CIRCUMSTANCE_ICONS).map(([tag, icon]) => ({
          role: 'checkbox',
          icon,
          label: t(`beneficiary.circumstances.${tag}`),
          isSelected: tags.includes(tag),
          onPress: () => onChange(toggleItem(tags, tag)),
        }))}
      />
      <TextField
        name="circumstances"
        label={t('beneficiary.application.labels.details')}
        limits={APPLICATION_LIMITS.circumstances}
        multiline
        isOptional
      />
    </>
  );
}

/** The number's country is a field of its own, since a displaced applicant may keep a foreign number. */
export function ContactFields() {
  const { t } = useTranslation();
  const country = useWatch({ name: 'country' });
  return (
    <>
      <CountryField />
      <PhoneField
        name="phone"
        label={t('form.phone')}
        hint={t('beneficiary.application.phoneHint')}
        country={country}
        isOptional
      />
    </>
  );
}

export function AnswersPreview() {
  const { getValues } = useFormContext();
  return <ApplicationSummary answers={buildPayload(getValues())} />;
}
