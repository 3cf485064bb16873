import { useTranslation } from 'react-i18next';

import { PickerControl } from './PickerControl';
import { SelectField } from './SelectField';
import { useField } from './useField';
import currencyExponents from '../../constants/currencyExponents.json';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const ALL_CURRENCIES = Object.keys(currencyExponents);

const buildOptions = (currencies) => currencies.map((code) => ({ value: code, label: code }));

export function CurrencyField({ name = 'currency', label, hint }) {
  return (
    <SelectField
      name={name}
      label={label}
      hint={hint}
      icon="cash-outline"
      options={buildOptions(ALL_CURRENCIES)}
    />
  );
}

/** The compact form, for a header or an AmountCard. */
export function CurrencyPill({ name = 'currency', currencies = ALL_CURRENCIES }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useField({ name });
  return (
    <PickerControl
      label={t('form.currency')}
      options={buildOptions(currencies)}
      value={value}
      onChange={onChange}
    >
      <Row gap="xs" style={styles.pill}>
        <Text variant="label" color="textMuted">
          {value}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Row>
    </PickerControl>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 40,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
