import { useWindowDimensions } from 'react-native';

import { Field } from './Field';
import { useField } from './useField';
import { Column, Row } from '../common/Layout';
import { OptionCard } from '../common/OptionCard';

const MAX_COMPACT_FONT_SCALE = 1.3;

/**
 * A single choice among cards.
 *
 * @param {{options: {value: string, icon: string, label: string, caption?: string}[]}} props
 */
export function OptionField({ name, label, options, isCompact = false }) {
  const { value, onChange, error } = useField({ name });
  const { fontScale } = useWindowDimensions();
  const isGrid = isCompact && fontScale <= MAX_COMPACT_FONT_SCALE;
  const cards = options.map((option) => (
    <OptionCard
      key={option.value}
      icon={option.icon}
      label={option.label}
      caption={option.caption}
      isCompact={isGrid}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <Field label={label} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {isGrid ? (
          <Row gap="sm" isWrapping>
            {cards}
          </Row>
        ) : (
          cards
        )}
      </Column>
    </Field>
  );
}
