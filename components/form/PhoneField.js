import { TextField } from './TextField';
import { formatErrorCode } from '../../locales/format';
import { parsePhoneNumber } from '../../utils/phone';

/** A phone number of `country`. Its value is text: read it with `parsePhoneNumber`. */
export function PhoneField({ name, label, hint, isOptional, country }) {
  function validatePhoneNumber(text) {
    const { error } = parsePhoneNumber(text, country);
    return error && formatErrorCode(error);
  }

  return (
    <TextField
      name={name}
      label={label}
      hint={hint}
      isOptional={isOptional}
      icon="call-outline"
      isLeftToRight
      inputMode="tel"
      autoComplete="tel"
      validate={validatePhoneNumber}
    />
  );
}
