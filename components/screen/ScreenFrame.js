import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { useEntryAnimation } from '../../hooks/useAnimatedNumber';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { OfflineBanner } from '../sync/OfflineBanner';

export const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl,
};

/**
 * @typedef {object} FrameProps
 * @property {string} title
 * @property {string} [overline]
 * @property {string} [subtitle]
 * @property {import('react').ReactNode} [headerAction]
 * @property {import('react').ReactNode} [footer] Stays above the keyboard and the home bar.
 */

/** The safe areas, header and action bar around a screen's scrolling content. */
export function ScreenFrame({ title, overline, subtitle, headerAction, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation(spacing.sm);
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader
        title={title}
        overline={overline}
        subtitle={subtitle}
        action={headerAction}
        hasBackButton={!isTab && !isFirstRoute}
      />
      <OfflineBanner />
      <Animated.View style={[styles.content, entryStyle]}>{children}</Animated.View>
      <View style={[footer && styles.footer, !isTab && { paddingBottom: insets.bottom }]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
