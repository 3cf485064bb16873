import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The theme's gradient under a pattern of stars. Its text uses `onHero` and `onHeroMuted`. */
export function Hero({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.hero, style]}
    >
      <Image
        aria-hidden
        source={require('../../assets/starTile.png')}
        resizeMode="repeat"
        style={styles.pattern}
      />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.hero, overflow: 'hidden' },
  pattern: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    width: 'auto',
    height: 'auto',
  },
});
