import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import { LanguageList } from '../../components/settings/LanguageList';

export function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.language')} isRefreshable={false}>
      <LanguageList />
    </Screen>
  );
}
