import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** A bordered surface. With `onPress` the whole card is one button. */
export function Card({ title, onPress, style, children }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, style]}>
      {title ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
