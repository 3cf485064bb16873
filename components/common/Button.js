import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { detectDoubleTap } from './doubleTap';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { showErrorToast } from './Toast';
import { Touchable } from './Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { radius, sizes, spacing, tones } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const VARIANTS = {
  primary: tones.solid,
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tinted: tones.primary,
  danger: tones.danger,
  accent: tones.accent,
  hero: { ...tones.hero, border: 'heroOverlay' },
  text: { foreground: 'primary', background: 'transparent' },
};

/**
 * While the promise of `onPress` is pending, the button shows a spinner and ignores taps. A
 * rejection is shown as a toast.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {keyof VARIANTS} [props.variant]
 * @param {string} [props.disabledReason] Disables the button, and is shown under it.
 */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabledReason,
  isDisabled = Boolean(disabledReason),
}) {
  const { colors } = useTheme();
  const [runAction, isBusy] = useAsyncAction(onPress, showErrorToast);
  const {
    foreground,
    background,
    border = background,
  } = isDisabled ? tones.neutral : VARIANTS[variant];

  return (
    <Column gap="sm">
      <Touchable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        isDisabled={isDisabled}
        onPress={(event) => !detectDoubleTap(event) && runAction()}
        style={[
          styles.button,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[foreground]} />}
        {!isBusy && icon && <Icon name={icon} color={foreground} />}
        <Text variant="button" color={foreground} isCentered style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? <Caption isCentered>{disabledReason}</Caption> : null}
    </Column>
  );
}

/** Puts buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row gap="sm" isWrapping style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.rowItem}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { alignItems: 'flex-start' },
  rowItem: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
