import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/screen/Screen';
import { LanguageList } from '../../components/settings/LanguageList';

export function LanguagePickerScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('onboarding.chooseLanguage')}
      subtitle={t('onboarding.changeLater')}
      isRefreshable={false}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('RolePicker')} />
      }
    >
      <LanguageList />
    </Screen>
  );
}
