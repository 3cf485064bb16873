import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { useField } from './useField';
import { TRADE_ICONS } from '../../constants/trades';
import { formatTrade } from '../../locales/format';
import { parseList } from '../../utils/list';
import { toggleItem } from '../../utils/selection';
import { Chip, ChipGroup } from '../common/Chips';
import { Input, InputFrame } from '../common/Input';

const isListedTrade = (trade) => TRADE_ICONS.has(trade);

/** One trade: a key of the translated list, or free text. */
export function TradeField({ name, label, limits: { maxLength } }) {
  const { t } = useTranslation();
  const { value, onChange, registerInput, error } = useField({
    name,
    validate: ({ length }) =>
      length > maxLength ? t('form.tooLong', { length, maximum: maxLength }) : undefined,
  });
  const [text, setText] = useState(isListedTrade(value) ? '' : value);

  function selectTrade(trade) {
    setText('');
    onChange(trade);
  }

  function changeText(newText) {
    setText(newText);
    onChange(newText);
  }

  return (
    <Field label={label} error={error}>
      <TradeChips role="radio" selectedTrades={[value]} onPress={selectTrade} />
      <OtherTradeInput ref={registerInput} value={text} error={error} onChangeText={changeText} />
    </Field>
  );
}

/** An array of trades: keys of the translated list, and free text with commas between the items. */
export function TradeListField({ name, label, limits: { maxItems, maxLength } }) {
  const { t } = useTranslation();

  function validateTrades(trades) {
    if (trades.length > maxItems) {
      return t('form.tooManyItems', { maximum: maxItems });
    }
    return trades.some(({ length }) => length > maxLength)
      ? t('form.itemTooLong', { maximum: maxLength })
      : undefined;
  }

  const { value, onChange, registerInput, error } = useField({ name, validate: validateTrades });
  const [selectedTrades, setSelectedTrades] = useState(value.filter(isListedTrade));
  const [text, setText] = useState(value.filter((trade) => !isListedTrade(trade)).join(', '));

  function changeTrades(newSelectedTrades, newText) {
    setSelectedTrades(newSelectedTrades);
    setText(newText);
    onChange([...new Set([...newSelectedTrades, ...parseList(newText)])]);
  }

  return (
    <Field label={label} hint={text && t('form.listHint')} error={error}>
      <TradeChips
        role="checkbox"
        selectedTrades={selectedTrades}
        onPress={(trade) => changeTrades(toggleItem(selectedTrades, trade), text)}
      />
      <OtherTradeInput
        ref={registerInput}
        value={text}
        error={error}
        onChangeText={(newText) => changeTrades(selectedTrades, newText)}
      />
    </Field>
  );
}

function TradeChips({ role, selectedTrades, onPress }) {
  return (
    <ChipGroup>
      {[...TRADE_ICONS].map(([trade, icon]) => (
        <Chip
          key={trade}
          role={role}
          icon={icon}
          label={formatTrade(trade)}
          isSelected={selectedTrades.includes(trade)}
          onPress={() => onPress(trade)}
        />
      ))}
    </ChipGroup>
  );
}

function OtherTradeInput({ error, ...inputProps }) {
  const { t } = useTranslation();
  const label = t('programs.fields.otherTrade');
  return (
    <InputFrame icon="construct-outline" hasError={Boolean(error)}>
      <Input label={label} placeholder={label} {...inputProps} />
    </InputFrame>
  );
}
