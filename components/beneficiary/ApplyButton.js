import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function ApplyButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('beneficiary.apply')}
      icon="create-outline"
      variant={variant}
      onPress={() => navigation.navigate('Application')}
    />
  );
}
