import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FieldError } from './Field';
import { useField } from './useField';
import { TRADE_ICONS } from '../../constants/trades';
import { formatTrade } from '../../locales/format';
import { parseList } from '../../utils/list';
import { toggleItem } from '../../utils/selection';
import { Chip, ChipGroup } from '../common/Chips';
import { Input, InputFrame } from '../common/Input';
import { OptionGrid } from '../common/OptionGrid';

const isListedTrade = (trade) => TRADE_ICONS.has(trade);

/** One trade: a key of the translated list, or free text. `hasCards` shows cards instead of chips. */
export function TradeField({ name, label, limits: { maxLength }, hasCards }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({
    name,
    validate: ({ length }) =>
      length > maxLength ? t('form.tooLong', { length, maximum: maxLength }) : undefined,
  });
  const [text, setText] = useState(isListedTrade(value) ? '' : value);

  function changeTrade(trade, newText) {
    setText(newText);
    onChange(trade);
  }

  return (
    <TradePicker
      label={label}
      error={error}
      isEmpty={value.trim() === ''}
      role="radio"
      hasCards={hasCards}
      selectedTrades={[value]}
      text={text}
      onSelect={(trade) => changeTrade(trade, '')}
      onChangeText={(newText) => changeTrade(newText, newText)}
    />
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

  const { value, onChange, error } = useField({ name, validate: validateTrades });
  const [selectedTrades, setSelectedTrades] = useState(value.filter(isListedTrade));
  const [text, setText] = useState(value.filter((trade) => !isListedTrade(trade)).join(', '));

  function changeTrades(newSelectedTrades, newText) {
    setSelectedTrades(newSelectedTrades);
    setText(newText);
    onChange([...new Set([...newSelectedTrades, ...parseList(newText)])]);
  }

  return (
    <TradePicker
      label={label}
      hint={text && t('form.listHint')}
      error={error}
      isEmpty={value.length === 0}
      role="checkbox"
      selectedTrades={selectedTrades}
      text={text}
      onSelect={(trade) => changeTrades(toggleItem(selectedTrades, trade), text)}
      onChangeText={(newText) => changeTrades(selectedTrades, newText)}
    />
  );
}

/** The listed trades, and an input for any other. Other props go to Field. */
function TradePicker({
  role,
  hasCards = false,
  selectedTrades,
  text,
  onSelect,
  onChangeText,
  error,
  isEmpty,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const inputLabel = t('programs.fields.otherTrade');
  const options = [...TRADE_ICONS].map(([trade, icon]) => ({
    role,
    icon,
    label: formatTrade(trade),
    isSelected: selectedTrades.includes(trade),
    onPress: () => onSelect(trade),
  }));

  return (
    <Field {...fieldProps} error={isEmpty ? undefined : error}>
      {error && isEmpty ? <FieldError message={t('programs.fields.tradeRequired')} /> : null}
      {hasCards ? (
        <OptionGrid options={options} />
      ) : (
        <ChipGroup>
          {options.map((option) => (
            <Chip key={option.label} {...option} />
          ))}
        </ChipGroup>
      )}
      <InputFrame icon="construct-outline">
        <Input
          label={inputLabel}
          placeholder={inputLabel}
          value={text}
          onChangeText={onChangeText}
        />
      </InputFrame>
    </Field>
  );
}
