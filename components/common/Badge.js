import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, spacing, tones } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** @param {{label: string, icon?: string, tone?: keyof tones}} props */
export function Badge({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
