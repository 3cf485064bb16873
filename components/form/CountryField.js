import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';

export function CountryField({ name = 'country' }) {
  const { t, i18n } = useTranslation();
  const options = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return Object.entries(t('countries', { returnObjects: true }))
      .map(([value, label]) => ({ value, label }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [i18n.language, t]);

  return (
    <SelectField name={name} label={t('form.country')} icon="earth-outline" options={options} />
  );
}
