import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { typography } from '../../theme/tokens';
import { normalizeDigits } from '../../utils/digits';

/** The mean width of a bold digit or separator, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Returns the largest font size, up to maxFontSize, at which text fits in width. */
export function calculateFittedFontSize(text, width, maxFontSize) {
  const visibleLength = normalizeDigits(text).length;
  return Math.min(maxFontSize, width / (visibleLength * CHARACTER_WIDTH_RATIO));
}

/**
 * Shrinks a figure to the available width. Unlike `adjustsFontSizeToFit` it needs no
 * `numberOfLines`, so an amount can wrap but is never truncated.
 */
export function FittedText({ variant, children, ...props }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = (measuredWidth || windowWidth) / fontScale;
  const fontSize = calculateFittedFontSize(children, width, typography[variant].fontSize);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      <Text variant={variant} style={{ fontSize }} {...props}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
