import { Text as NativeText } from 'react-native';

import { getDirection } from '../../locales/i18n';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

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
      maxFontSizeMultiplier={2}
      style={[typography[variant], themedStyle, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="textMuted" {...props} />;
}
