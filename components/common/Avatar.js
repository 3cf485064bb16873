import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, sizes } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

const ARABIC_SCRIPT = /[\u0600-\u06ff]/;

/** Two Arabic initials would join and read as a word, so such a name gets one. */
function getInitials(name) {
  const words = name
    .trim()
    .split(/\s+/)
    .slice(0, ARABIC_SCRIPT.test(name) ? 1 : 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = sizes.tile }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {name ? (
        <Text
          variant={size > sizes.tile ? 'section' : 'title'}
          color="primary"
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
}));
