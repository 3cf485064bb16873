import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from './Field';
import { PickerControl } from './PickerControl';
import { useField } from './useField';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { InputFrame } from '../common/Input';
import { Text } from '../common/Text';

/** One of `options`, or '' while none is chosen. */
export function SelectField({ name, label, icon, hint, isOptional, options }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ name, isOptional });
  const emptyOption = { value: '', label: isOptional ? t('form.none') : t('form.choose') };
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <PickerControl
        label={label}
        options={isOptional || !selectedOption ? [emptyOption, ...options] : options}
        value={value}
        onChange={onChange}
      >
        <SelectedValue
          icon={icon}
          text={selectedOption?.label}
          placeholder={emptyOption.label}
          hasError={Boolean(error)}
        />
      </PickerControl>
    </Field>
  );
}

/** The closed state of a picker. */
export function SelectedValue({ icon, text, placeholder, hasError }) {
  return (
    <InputFrame icon={icon} hasError={hasError}>
      <Text variant="input" color={text ? 'text' : 'textMuted'} style={styles.value}>
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="textMuted" />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
