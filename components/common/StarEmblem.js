import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from './Icon';
import { buildStarPath } from '../../theme/starPath';
import { tones } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const OUTER_STAR = buildStarPath(50, 50, 49);
const INNER_STAR = buildStarPath(50, 50, 40);

/** An icon inside the eight-pointed star. */
export function StarEmblem({ icon, size, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={OUTER_STAR} fill="none" stroke={colors[background]} strokeWidth={160 / size} />
        <Path d={INNER_STAR} fill={colors[background]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Icon name={icon} size={size * 0.34} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
