import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Caption, Text } from '../common/Text';

/** A control with its label above it, and its error or hint under it. */
export function Field({ label, isOptional = false, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.field}>
      {label ? (
        <Text variant="label" color="textMuted">
          {isOptional ? t('form.optionalLabel', { label }) : label}
        </Text>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

export function FieldError({ message }) {
  return (
    <Row gap="xs" accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} color="danger" />
      <Caption color="danger" style={styles.errorText}>
        {message}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  errorText: { flexShrink: 1 },
});
