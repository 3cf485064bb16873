import { View } from 'react-native';

import { Field } from './Field';
import { useField } from './useField';
import { OptionGrid } from '../common/OptionGrid';

/**
 * A single choice among cards.
 *
 * @param {{options: {value: string, icon: string, label: string, caption?: string}[]}} props
 */
export function OptionField({ name, label, options, isCompact = false }) {
  const { value: selectedValue, onChange, error } = useField({ name });
  const cards = options.map(({ value, ...option }) => ({
    ...option,
    isSelected: value === selectedValue,
    onPress: () => onChange(value),
  }));

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <OptionGrid options={cards} isSingleColumn={!isCompact} />
      </View>
    </Field>
  );
}
