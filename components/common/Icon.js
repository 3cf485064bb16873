import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { getDirection } from '../../locales/i18n';
import { useTheme } from '../../theme/useTheme';

const DIRECTIONAL_ICONS = /back|forward|undo|redo|log-out|send|trending/;

/** A decorative Ionicon. One that points along the text is mirrored in right-to-left languages. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  const isMirrored = getDirection() === 'rtl' && DIRECTIONAL_ICONS.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
