import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/common/Button';
import { OptionCard } from '../../components/common/OptionCard';
import { Screen } from '../../components/screen/Screen';
import { getRoleOptions } from '../../components/settings/roleOptions';
import { savePreferences } from '../../store/preferencesSlice';

export function RolePickerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [selectedRole, setSelectedRole] = useState('member');
  const finishOnboarding = () =>
    dispatch(savePreferences({ onboardingRole: selectedRole, onboardingDone: true }));

  return (
    <Screen
      title={t('onboarding.chooseRole')}
      subtitle={t('onboarding.changeLater')}
      isRefreshable={false}
      footer={<Button label={t('common.continue')} onPress={finishOnboarding} />}
    >
      {getRoleOptions().map(({ value: role, ...option }) => (
        <OptionCard
          key={role}
          {...option}
          isSelected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
        />
      ))}
    </Screen>
  );
}
