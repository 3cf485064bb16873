import { Text as NativeText } from 'react-native';

import { getDirection } from '../../locales/i18n';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Headings start large and grow less, as the system's own do, so that their words do not break. */
const MAX_FONT_SCALES = { section: 1.7, screenTitle: 1.4, headline: 1.4 };

/**
 * @param {object} props
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color] A palette key.
 */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...props }) {
  const { colors } = useTheme();
  const themedStyle = {
    color: colors[color],
    textAlign: isCentered ? 'center' : undefined,
    writingDirection: getDirection(),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], themedStyle, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="textMuted" {...props} />;
}
