import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radius, sizes, tones } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** @param {{icon: string, tone?: keyof tones, size?: number, isRound?: boolean}} props */
export function IconTile({ icon, tone = 'primary', size = sizes.tile, isRound = false }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const borderRadius = isRound ? radius.round : (radius.tile * size) / sizes.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
