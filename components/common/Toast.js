import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';
import { formatErrorCode } from '../../locales/format';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastBody icon="checkmark" tone="success" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert" tone="danger" message={text1} />,
};

function showToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message, 2500);
  notificationAsync(NotificationFeedbackType.Success);
}

/** @param {{code?: string}} error */
export function showErrorToast(error) {
  showToast('error', formatErrorCode(error.code), 5000);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

function ToastBody({ icon, tone, message }) {
  const styles = useStyles();
  return message ? (
    <Row style={[styles.toast, styles[tone]]}>
      <IconTile icon={icon} tone={tone} size={32} isRound />
      <Text variant="title" style={styles.message}>
        {message}
      </Text>
    </Row>
  ) : null;
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px -12px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  success: { borderColor: colors.success },
  danger: { borderColor: colors.danger },
  message: { flex: 1 },
}));
