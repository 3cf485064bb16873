import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import { parseList } from '../../utils/list';
import { BadgeList } from '../common/BadgeList';
import { Column } from '../common/Layout';

/**
 * Short items typed with commas between them, such as skills. Its value is text: read it with
 * `parseList`.
 *
 * @param {{limits: {maxItems: number, maxLength: number}}} props
 */
export function ListField({ name, label, icon, placeholder, isOptional, limits }) {
  const { t } = useTranslation();
  const items = parseList(useWatch({ name }));

  function validateList(text) {
    const typedItems = parseList(text);
    if (typedItems.length > limits.maxItems) {
      return t('form.tooManyItems', { maximum: limits.maxItems });
    }
    return typedItems.some((item) => item.length > limits.maxLength)
      ? t('form.itemTooLong', { maximum: limits.maxLength })
      : undefined;
  }

  return (
    <Column gap="sm">
      <TextField
        name={name}
        label={label}
        icon={icon}
        placeholder={placeholder}
        hint={t('form.listHint')}
        isOptional={isOptional}
        validate={validateList}
      />
      {items.length > 0 && <BadgeList labels={items} />}
    </Column>
  );
}
