import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatErrorCode } from '../../locales/format';

/** Asks before an action. It closes once `onConfirm` resolves, and shows the error if that rejects. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  // A toast would be hidden behind the modal.
  function showError(confirmError) {
    setError(confirmError);
    AccessibilityInfo.announceForAccessibility(formatErrorCode(confirmError.code));
  }

  const [confirmAction, isConfirming] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  }, showError);

  function closeUnlessConfirming() {
    if (!isConfirming) {
      onClose();
    }
  }

  return (
    <BottomSheet title={title} onClose={closeUnlessConfirming}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      {error && <Notice tone="danger" message={formatErrorCode(error.code)} />}
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={confirmAction}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="text"
          onPress={closeUnlessConfirming}
        />
      </Column>
    </BottomSheet>
  );
}

/** A button that opens a ConfirmSheet. Props other than the button's go to the sheet. */
export function ConfirmButton({
  label,
  icon,
  variant = 'secondary',
  disabledReason,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={variant}
        disabledReason={disabledReason}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          confirmLabel={label}
          isDestructive={variant === 'danger'}
          {...sheetProps}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
