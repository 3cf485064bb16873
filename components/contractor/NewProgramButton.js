import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRegistration } from '../../store/selectors/contractor';
import { Button } from '../common/Button';

/** A program needs a registration, so a contractor without one is offered that instead. */
export function NewProgramButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registration = useSelector(selectRegistration);
  return registration ? (
    <Button
      label={t('contractor.newProgram')}
      icon="add"
      onPress={() => navigation.navigate('ProgramEditor')}
    />
  ) : (
    <Button
      label={t('contractor.registration.statuses.none.action')}
      icon="business-outline"
      onPress={() => navigation.navigate('ContractorRegistration')}
    />
  );
}
