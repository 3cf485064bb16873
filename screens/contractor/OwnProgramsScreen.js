import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NewProgramButton } from '../../components/contractor/NewProgramButton';
import { ProgramBrowser } from '../../components/programs/ProgramBrowser';
import { selectOwnPrograms } from '../../store/selectors/contractor';

export function OwnProgramsScreen({ navigation }) {
  const { t } = useTranslation();
  const programs = useSelector(selectOwnPrograms);
  return (
    <ProgramBrowser
      title={t('programs.yourPrograms')}
      programs={programs}
      onSelect={(programId) => navigation.navigate('ManageProgram', { programId })}
      footer={<NewProgramButton />}
    />
  );
}
