import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getDirection } from '../../../locales/i18n';
import { useTheme } from '../../../theme/useTheme';
import { calculatePercent } from '../../../utils/money';
import { Column, Row } from '../../common/Layout';
import { Text } from '../../common/Text';

const BAR_HEIGHT = 14;
const MIN_VISIBLE_PERCENT = 2;
export const BAR_RADIUS = 4;

/** Returns a bar's length as a percentage of the longest. A value above 0 is always visible. */
export function calculateBarPercent(value, maxValue) {
  return value > 0 ? Math.max(calculatePercent(value, maxValue), MIN_VISIBLE_PERCENT) : 0;
}

/**
 * Labelled horizontal bars on one scale. `isCentered` draws them as a funnel.
 *
 * @param {{bars: {label: string, value: number, valueText: string, color: string}[]}} props
 */
export function BarChart({ bars, isCentered = false }) {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  return bars.map(({ label, value, valueText, color }) => {
    const percent = calculateBarPercent(value, maxValue);
    return (
      <Column key={label} gap="xs" accessible role="img" aria-label={`${label}: ${valueText}`}>
        <Row isSpread style={styles.texts}>
          <Text color="textMuted">{label}</Text>
          <Text variant="title">{valueText}</Text>
        </Row>
        <View style={getDirection() === 'rtl' && styles.mirrored}>
          <Svg width="100%" height={BAR_HEIGHT}>
            {!isCentered && (
              <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.progressTrack} />
            )}
            <Rect
              x={`${isCentered ? (100 - percent) / 2 : 0}%`}
              width={`${percent}%`}
              height={BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={colors[color]}
            />
          </Svg>
        </View>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  texts: { rowGap: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
