import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { IntroFrame } from '../../components/onboarding/IntroFrame';
import { IntroPage } from '../../components/onboarding/IntroPage';
import { formatErrorCode } from '../../locales/format';
import { signIn } from '../../store/session';
import { selectIsSessionExpired } from '../../store/sessionSlice';

const CORNER_ICONS = ['wallet-outline', 'heart-outline', 'construct-outline', 'school-outline'];

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const [error, setError] = useState(null);

  const footer = (
    <>
      {error && <Notice tone="danger" message={formatErrorCode(error.code)} />}
      {isSessionExpired && !error && (
        <Notice tone="warning" message={t('onboarding.sessionExpired')} />
      )}
      <Button
        label={error ? t('common.retry') : t('onboarding.signInWithGoogle')}
        icon="logo-google"
        onPress={() => dispatch(signIn()).catch(setError)}
      />
      <Button
        label={t('privacy.title')}
        variant="text"
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );

  return (
    <IntroFrame footer={footer}>
      <IntroPage
        icon="hammer"
        cornerIcons={CORNER_ICONS}
        title={t('onboarding.signInTitle')}
        message={t('onboarding.signInMessage')}
      />
    </IntroFrame>
  );
}
