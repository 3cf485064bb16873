import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { SelectedValue } from './SelectField';
import { useField } from './useField';
import { useServices } from '../../hooks/useServices';
import { formatDate, joinCaption } from '../../locales/format';
import { getTodayString } from '../../utils/dates';
import { Touchable } from '../common/Touchable';

/** A calendar date as YYYY-MM-DD, or '' while none is chosen. */
export function DateField({ name, label, hint, minimumDate, maximumDate, validate }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { value, onChange, error } = useField({ name, validate });
  const [isOpen, setIsOpen] = useState(false);
  const today = getTodayString();
  const text = value && joinCaption(value === today && t('common.today'), formatDate(value));

  function pickDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setIsOpen(true)}
      >
        <SelectedValue
          icon="calendar-outline"
          text={text}
          placeholder={t('form.choose')}
          hasError={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          value={value || minimumDate || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onPick={pickDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
