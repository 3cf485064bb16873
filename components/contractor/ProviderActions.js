import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common/Button';

/** The Hero buttons of a pending or approved contractor. */
export function ProviderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label={t('contractor.newProgram')}
        icon="add"
        variant="accent"
        onPress={() => navigation.navigate('ProgramEditor')}
      />
      <Button
        label={t('contractor.home.editDetails')}
        icon="create-outline"
        variant="hero"
        onPress={() => navigation.navigate('ContractorRegistration')}
      />
    </ButtonRow>
  );
}
