import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/common/Button';
import { FailureView } from '../../components/screen/FailureView';
import { signOut } from '../../store/session';

/** Replaces the navigator after a screen has thrown. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  // Signing out clears the cache, which may hold the record that the screen could not render.
  async function signOutAndReset() {
    await dispatch(signOut());
    resetErrorBoundary();
  }

  return (
    <FailureView
      icon="bug-outline"
      title={t('common.errorTitle')}
      message={t('sync.crashMessage')}
      actionLabel={t('common.retry')}
      onAction={resetErrorBoundary}
    >
      <Button label={t('settings.signOut')} variant="text" onPress={signOutAndReset} />
    </FailureView>
  );
}
