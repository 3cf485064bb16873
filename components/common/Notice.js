import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { radius, sizes, spacing, tones } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. With `onPress` it is a button that leads to the details. */
export function Notice({ tone = 'primary', icon = DEFAULT_ICONS[tone], title, message, onPress }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-live="polite"
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Caption color={foreground}>{message}</Caption>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.field,
  },
});
