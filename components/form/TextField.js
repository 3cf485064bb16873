import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { useField } from './useField';
import { Input, InputFrame } from '../common/Input';

/**
 * Other props go to the TextInput.
 *
 * @param {object} props
 * @param {{maxLength?: number}} [props.limits] An entry of constants/fieldLimits.json. Longer text
 *   gets an error instead of being truncated.
 * @param {import('react').ReactNode} [props.suffix] Shown at the end of the input.
 */
export function TextField({
  name,
  label,
  icon,
  hint,
  isOptional,
  limits,
  validate,
  suffix,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChange, registerInput, error } = useField({
    name,
    isOptional,
    validate: (text, values) =>
      text.length > limits?.maxLength
        ? t('form.tooLong', { length: text.length, maximum: limits.maxLength })
        : validate?.(text, values),
  });

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputFrame icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <Input
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {suffix}
      </InputFrame>
    </Field>
  );
}
