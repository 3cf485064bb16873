import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Column } from '../common/Layout';

/** A screen with no header, whose content extends under the status bar. */
export function IntroFrame({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {children}
      <Column gap="sm" style={styles.footer}>
        {footer}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  footer: { padding: spacing.lg },
}));
