import { useWindowDimensions } from 'react-native';

import { formatParsedAmount, validateAmountInput } from './amountInput';
import { FieldError } from './Field';
import { useField } from './useField';
import { formatNumber } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { calculateFittedFontSize } from '../common/FittedText';
import { Input } from '../common/Input';
import { Row } from '../common/Layout';
import { Caption } from '../common/Text';

const MAX_FONT_SIZE = 44;
const HORIZONTAL_INSET = 4 * spacing.xl;

/**
 * The amount that a form is about. Its value is text: read it with `parseAmountInput`.
 *
 * @param {import('./amountInput').AmountRules & {name: string, label: string, currencyControl?: import('react').ReactNode}} props
 */
export function AmountCard({ name, label, currencyControl, ...rules }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { value, onChange, registerInput, error } = useField({
    name,
    validate: (text) => validateAmountInput(text, rules),
  });
  const fontSize = calculateFittedFontSize(value, width - HORIZONTAL_INSET, MAX_FONT_SIZE);

  return (
    <Card style={[styles.card, error && styles.invalidCard]}>
      {currencyControl ?? <Badge label={rules.currency} />}
      <Row style={styles.inputRow}>
        <Input
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={onChange}
          inputMode="decimal"
          placeholder={formatNumber(0)}
          allowFontScaling={false}
          style={[styles.input, { fontSize }]}
        />
      </Row>
      <Caption aria-live="polite">{formatParsedAmount(value, rules.currency) ?? label}</Caption>
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: 'center', gap: spacing.xs },
  invalidCard: { borderColor: colors.danger },
  inputRow: { alignSelf: 'stretch' },
  input: { height: 64, paddingVertical: 0, fontWeight: '800', textAlign: 'center' },
}));
