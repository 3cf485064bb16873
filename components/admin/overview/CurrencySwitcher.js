import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { PickerControl } from '../../form/PickerControl';
import { useField } from '../../form/useField';

/** Sets `currency` of the enclosing form to one of currencies. */
export function CurrencySwitcher({ currencies }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useField({ name: 'currency' });
  return (
    <PickerControl
      label={t('form.currency')}
      options={currencies.map((code) => ({ value: code, label: code }))}
      value={value}
      onChange={onChange}
    >
      <Row gap="xs" style={styles.pill}>
        <Text variant="title" color="primary">
          {value}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Row>
    </PickerControl>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 40,
    margin: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.primaryTint,
  },
}));
