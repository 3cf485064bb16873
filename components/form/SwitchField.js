import { StyleSheet, Switch, View } from 'react-native';

import { useField } from './useField';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Summary } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

/** A boolean. The whole row is the control, since a switch alone is a small touch target. */
export function SwitchField({ name, label, caption, icon }) {
  const { colors } = useTheme();
  const { value, onChange } = useField({ name });
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.textMuted, true: colors.primary }}
        thumbColor={value ? colors.accent : colors.progressTrack}
        ios_backgroundColor={colors.textMuted}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      accessibilityRole="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Summary icon={icon} title={label} caption={caption} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  indicator: { pointerEvents: 'none' },
});
