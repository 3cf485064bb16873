import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useAnimatedPercent } from '../../hooks/useAnimatedNumber';
import { getDirection } from '../../locales/i18n';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 8;

/**
 * @param {object} props
 * @param {string} props.label What the bar measures, for screen readers.
 * @param {number} props.percent
 * @param {number} [props.previewPercent] Where the bar will stand after a pending action.
 */
export function ProgressBar({
  label,
  percent,
  previewPercent = 0,
  color = 'primary',
  trackColor = 'progressTrack',
}) {
  const { colors } = useTheme();
  const clampedPercent = Math.min(percent, 100);
  const drawnPercent = useAnimatedPercent(clampedPercent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={[
        styles.track,
        { backgroundColor: colors[trackColor] },
        getDirection() === 'rtl' && styles.mirrored,
      ]}
    >
      <Svg width="100%" height={HEIGHT}>
        {previewPercent > 0 && (
          <Rect width={`${previewPercent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors.accent} />
        )}
        <Rect width={`${drawnPercent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
