import { useWatch } from 'react-hook-form';

import { formatParsedAmount, validateAmountInput } from './amountInput';
import { TextField } from './TextField';
import { Text } from '../common/Text';

/**
 * An amount among other fields. Its value is text: read it with `parseAmountInput`.
 *
 * @param {import('./amountInput').AmountRules & {name: string, label: string}} props
 */
export function AmountField({ name, label, icon, hint, isOptional, ...rules }) {
  const text = useWatch({ name });
  return (
    <TextField
      name={name}
      label={label}
      icon={icon}
      isOptional={isOptional}
      inputMode="decimal"
      hint={formatParsedAmount(text, rules.currency) ?? hint}
      validate={(value) => validateAmountInput(value, rules)}
      suffix={
        <Text variant="label" color="textMuted">
          {rules.currency}
        </Text>
      }
    />
  );
}
