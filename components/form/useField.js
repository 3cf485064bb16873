import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const isEmpty = (value) => (typeof value === 'string' ? value.trim() : (value ?? '')).length === 0;

/**
 * Binds a control to the enclosing form. A field is required unless `isOptional`.
 *
 * @param {object} options
 * @param {(value: any, values: object) => string | undefined} [options.validate] Returns the error
 *   message for a value that is not empty.
 */
export function useField({ name, isOptional = false, validate }) {
  const { t } = useTranslation();
  const requiredMessage = isOptional ? undefined : t('form.required');
  const { field, fieldState } = useController({
    name,
    rules: {
      validate: (value, values) => (isEmpty(value) ? requiredMessage : validate?.(value, values)),
    },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    registerInput: field.ref,
    error: fieldState.error?.message,
  };
}
