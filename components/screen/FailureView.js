import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { EmptyState } from '../common/EmptyState';

/** A full-screen error that needs no navigator. Other props go to EmptyState. */
export function FailureView({ children, ...stateProps }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState tone="danger" {...stateProps} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
