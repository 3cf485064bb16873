import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { isolateText } from '../../locales/i18n';
import { selectIsOnline } from '../../store/syncSlice';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { ErrorState } from '../common/EmptyState';
import { IconCaption } from '../common/IconCaption';
import { Row } from '../common/Layout';
import { Skeleton } from '../common/Skeleton';
import { Screen } from '../screen/Screen';
import { ScreenFrame } from '../screen/ScreenFrame';

/**
 * A screen that shows the page at `url` under its current host. Going back calls `onClose` instead
 * of leaving the route.
 *
 * @param {{onNavigate?: (url: string) => void, onClose: () => void}} props
 */
export function InAppBrowser({ title, url, footer, onNavigate, onClose }) {
  const isOnline = useSelector(selectIsOnline);
  const [hasFailed, setHasFailed] = useState(false);
  usePreventRemove(true, onClose);

  return hasFailed ? (
    <Screen title={title} isRefreshable={false}>
      <ErrorState
        errorCode={isOnline ? 'service_unavailable' : 'offline'}
        onRetry={() => setHasFailed(false)}
      />
    </Screen>
  ) : (
    <ScreenFrame title={title} footer={footer}>
      <WebPage url={url} onNavigate={onNavigate} onFail={() => setHasFailed(true)} />
    </ScreenFrame>
  );
}

function WebPage({ url, onNavigate, onFail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = useServices();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [isLoading, setIsLoading] = useState(true);
  const { host, protocol } = new URL(currentUrl);
  const isEncrypted = protocol === 'https:';

  function handleNavigation({ url: nextUrl }) {
    // The WebView also reports about:blank and, on iOS, an empty URL.
    if (/^https?:\/\//.test(nextUrl)) {
      setCurrentUrl(nextUrl);
      onNavigate?.(nextUrl);
    }
  }

  function handleHttpError({ nativeEvent }) {
    // A 4xx response can be a usable page, such as a captcha.
    if (nativeEvent.statusCode >= 500) {
      onFail();
    }
  }

  return (
    <>
      <Row style={styles.addressBar}>
        <IconCaption
          icon={isEncrypted ? 'lock-closed' : 'warning-outline'}
          iconColor={isEncrypted ? 'success' : 'warning'}
          color="text"
          text={isolateText(host)}
        />
      </Row>
      <View style={styles.page}>
        <WebView
          // On a shared phone, one account's PayPal or Stripe cookies must not reach the next.
          incognito
          aria-label={t('give.paymentPage')}
          // iOS also checks iframes, such as a captcha's, against this list.
          originWhitelist={['https://*', 'http://*', 'about:srcdoc']}
          source={{ uri: url }}
          onNavigationStateChange={handleNavigation}
          onLoadEnd={() => setIsLoading(false)}
          onError={onFail}
          onHttpError={handleHttpError}
          onRenderProcessGone={onFail}
          onContentProcessDidTerminate={onFail}
        />
        {isLoading && (
          <View style={[StyleSheet.absoluteFill, styles.loading]}>
            <Skeleton />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  addressBar: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  page: { flex: 1, overflow: 'hidden' },
  loading: { padding: spacing.lg, backgroundColor: colors.background },
}));
