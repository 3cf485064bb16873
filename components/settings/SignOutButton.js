import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectUnsentItemCount } from '../../store/outboxSlice';
import { signOut } from '../../store/session';
import { ConfirmButton } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentItemCount);
  return (
    <ConfirmButton
      label={t('settings.signOut')}
      icon="log-out-outline"
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      onConfirm={() => dispatch(signOut())}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.pendingCount', { count: unsentCount })}
          message={t('settings.signOutKeepsOutbox')}
        />
      )}
    </ConfirmButton>
  );
}
