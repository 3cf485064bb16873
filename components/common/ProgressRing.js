import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './Text';
import { useAnimatedPercent } from '../../hooks/useAnimatedNumber';
import { formatPercent } from '../../locales/format';
import { useTheme } from '../../theme/useTheme';

const SIZE = 56;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 25, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function ProgressRing({ label, percent }) {
  const { colors } = useTheme();
  const drawnPercent = useAnimatedPercent(percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.progressTrack} />
        {drawnPercent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * drawnPercent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="badge" maxFontSizeMultiplier={1.2}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
