import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from './PullToRefresh';
import { CONTENT_STYLE, ScreenFrame } from './ScreenFrame';
import { spacing } from '../../theme/tokens';

/**
 * A scrolling screen of a bounded number of sections.
 *
 * @param {import('./ScreenFrame').FrameProps & {
 *   isRefreshable?: boolean,
 *   onRefresh?: () => Promise,
 *   scrollComponent?: typeof ScrollView,
 * }} props
 */
export function Screen({
  isRefreshable = true,
  onRefresh,
  scrollComponent: ScrollComponent = ScrollView,
  children,
  ...frameProps
}) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollComponent
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? <PullToRefresh onRefresh={onRefresh} /> : undefined}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollComponent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_STYLE, gap: spacing.md },
});
