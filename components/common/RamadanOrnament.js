import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildStarPath } from '../../theme/starPath';
import { useTheme } from '../../theme/useTheme';

const CRESCENT = 'M20 22a21 21 0 1 0 23 28a16.500 16.500 0 0 1-23-28Z';
const STAR = buildStarPath(38, 33, 6);
const LANTERN_FRAME = 'M67.500 0h1v21l6 8h-13l6-8ZM62 51h12l-6 7Z';
const LANTERN_GLASS = 'M60 31h16l-3 18h-10Z';

/** A crescent and a lantern. Renders nothing outside the Ramadan theme. */
export function RamadanOrnament({ width = 80, style }) {
  const { name, colors } = useTheme();
  if (name !== 'ramadan') {
    return null;
  }
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={(width * 66) / 80} viewBox="0 0 80 66">
        <Path d={CRESCENT + STAR + LANTERN_FRAME} fill={colors.accent} />
        <Path d={LANTERN_GLASS} fill={colors.accent} opacity={0.75} />
      </Svg>
    </View>
  );
}
