import { ScrollView } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatNumber } from '../../locales/format';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** @param {{role?: 'radio' | 'checkbox' | 'button'}} props */
export function Chip({ label, icon, role = 'radio', isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.group}>
      {children}
    </Row>
  );
}

/**
 * A scrolling single choice that extends through the screen's gutter.
 *
 * @param {{options: {value: unknown, label: string, icon?: string, count?: number}[]}} props
 */
export function FilterChips({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          icon={option.icon}
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${formatNumber(option.count)}`
          }
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
