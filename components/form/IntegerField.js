import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from './Field';
import { useField } from './useField';
import { formatNumber } from '../../locales/format';
import { deviceLocale } from '../../locales/i18n';
import { typography } from '../../theme/tokens';
import { parseDecimal } from '../../utils/decimal';
import { IconButton } from '../common/IconButton';
import { Input, InputFrame } from '../common/Input';

/** Returns the text of an IntegerField as a number, or undefined if it is not an integer. */
export function parseIntegerInput(text) {
  return parseDecimal(text.trim(), 0, deviceLocale).scaledValue;
}

/**
 * A count that is typed or stepped. Its value is text: read it with `parseIntegerInput`.
 *
 * @param {object} props
 * @param {{minimum: number, maximum: number}} props.limits
 * @param {(count: number) => string | undefined} [props.validate]
 */
export function IntegerField({ name, label, hint, limits: { minimum, maximum }, validate }) {
  const { t } = useTranslation();

  function validateInteger(text) {
    const count = parseIntegerInput(text);
    if (count === undefined) {
      return t('errors.invalid_number');
    }
    if (count < minimum) {
      return t('form.belowMinimum', { minimum: formatNumber(minimum) });
    }
    if (count > maximum) {
      return t('form.aboveMaximum', { maximum: formatNumber(maximum) });
    }
    return validate?.(count);
  }

  const { value, onChange, registerInput, error } = useField({ name, validate: validateInteger });

  function changeCount(delta) {
    const count = (parseIntegerInput(value) ?? 0) + delta;
    onChange(formatNumber(Math.min(Math.max(count, minimum), maximum)));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)}>
        <IconButton
          label={t('programs.fields.decrease')}
          icon="remove"
          onPress={() => changeCount(-1)}
        />
        <Input
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          label={t('programs.fields.increase')}
          icon="add"
          onPress={() => changeCount(1)}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 72,
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    textAlign: 'center',
  },
});
