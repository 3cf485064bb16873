import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Stacks children vertically. `gap` is a spacing key; `isFlexible` fills the free space of a Row. */
export function Column({ gap, isFlexible = false, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lines children up along the text direction. `isSpread` pushes them apart, and wraps them if needed. */
export function Row({ gap = 'md', isSpread = false, isWrapping = isSpread, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.sm },
});
