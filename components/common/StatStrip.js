import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Caption } from './Text';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** @param {{stats: {label: string, value: string}[], isOnHero?: boolean}} props */
export function StatStrip({ stats, isOnHero = false }) {
  const styles = useStyles();
  const isHorizontal = !useIsTextEnlarged();
  return (
    <View
      style={[styles.strip, isHorizontal && styles.horizontalStrip, isOnHero && styles.heroStrip]}
    >
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.stat,
            isHorizontal && [styles.column, index > 0 && styles.dividedColumn],
            isOnHero && styles.heroStat,
          ]}
        >
          <FittedText variant="button" color={isOnHero ? 'onHero' : 'text'} isCentered>
            {value}
          </FittedText>
          <Caption color={isOnHero ? 'onHero' : 'textMuted'} isCentered style={styles.label}>
            {label}
          </Caption>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    rowGap: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  horizontalStrip: { flexDirection: 'row' },
  heroStrip: { backgroundColor: colors.heroOverlay },
  stat: { paddingHorizontal: spacing.xs, borderColor: colors.border },
  heroStat: { borderColor: colors.heroOverlay },
  column: { flex: 1 },
  dividedColumn: { borderStartWidth: 1 },
  label: { fontSize: 12, lineHeight: 17 },
}));
