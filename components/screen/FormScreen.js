import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from './Screen';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Caption } from '../common/Text';

/**
 * A form with its submit button above the keyboard. Other props go to ScreenFrame.
 *
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useAppForm').useAppForm>} props.form
 * @param {(values: object) => unknown} props.onSubmit Called once every field is valid.
 * @param {() => void} [props.onBack] Called instead of leaving the screen, until the form is saved.
 */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  disabledReason,
  onSubmit,
  onBack,
  children,
  ...frameProps
}) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });

  function submitValues(values) {
    Keyboard.dismiss();
    return onSubmit(values);
  }

  // iOS has no live regions.
  const announceErrors = () => AccessibilityInfo.announceForAccessibility(t('form.checkFields'));

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Caption color="danger" isCentered>
          {t('form.checkFields')}
        </Caption>
      )}
      <Button
        label={submitLabel}
        variant={submitVariant}
        disabledReason={disabledReason}
        onPress={form.handleSubmit(submitValues, announceErrors)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen isRefreshable={false} footer={footer} {...frameProps}>
        {children}
      </Screen>
      {/* Covers the fields, so that they keep showing what is being sent. */}
      {isSubmitting && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <DiscardGuard form={form} onBack={onBack} />
    </FormProvider>
  );
}

/** Asks before navigation removes a form that holds unsaved input, and keeps one that is saving. */
function DiscardGuard({ form, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty || isSubmitting || Boolean(onBack), ({ data: { action } }) => {
    if (form.getIsSaved()) {
      navigation.dispatch(action);
    } else if (onBack) {
      onBack();
    } else if (!isSubmitting) {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('form.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
