import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatScaledValue } from './zakatFormat';
import { formatParseError } from '../../locales/format';
import { deviceLocale } from '../../locales/i18n';
import { parseDecimal } from '../../utils/decimal';
import { TextField } from '../form/TextField';

/**
 * A positive number in any digit script. Other props go to TextField.
 *
 * @param {object} props
 * @param {number} [props.minScaledValue] The minimum, multiplied by 10^decimalCount.
 * @param {number} [props.maxScaledValue] The maximum, multiplied by 10^decimalCount.
 * @param {(scaledValue: number) => string} props.formatValue Shows how the text was understood.
 */
export function DecimalField({
  name,
  hint,
  decimalCount,
  minScaledValue = 1,
  maxScaledValue = Infinity,
  formatValue,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const parseText = (text) => parseDecimal(text, decimalCount, deviceLocale);
  // The value of a removed array item is undefined until its field unmounts.
  const parsedValue = parseText(useWatch({ name }) ?? '').scaledValue;

  function validateText(text) {
    const { scaledValue, error } = parseText(text);
    if (error) {
      return formatParseError(error, text);
    }
    if (scaledValue === 0) {
      return t('zakat.calculator.aboveZero');
    }
    if (scaledValue < minScaledValue) {
      return t('form.belowMinimum', { minimum: formatScaledValue(minScaledValue, decimalCount) });
    }
    return scaledValue > maxScaledValue
      ? t('form.aboveMaximum', { maximum: formatScaledValue(maxScaledValue, decimalCount) })
      : undefined;
  }

  return (
    <TextField
      {...fieldProps}
      name={name}
      inputMode="decimal"
      hint={parsedValue ? formatValue(parsedValue) : hint}
      validate={validateText}
    />
  );
}
