import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AllocateButton } from '../../components/member/AllocateButton';
import { ProgramCard } from '../../components/programs/ProgramCard';
import { ProgramSections } from '../../components/programs/ProgramSections';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useRecord } from '../../hooks/useRecord';
import { selectUser } from '../../store/selectors/user';

export function ProgramDetailScreen({ route }) {
  const { t } = useTranslation();
  const program = useRecord('programs', route.params.programId);
  const user = useSelector(selectUser);
  if (!program) {
    return <MissingRecordScreen title={t('programs.detailTitle')} />;
  }
  const canFund =
    user.roles.includes('member') &&
    program.status === 'open' &&
    program.contractorUserId !== user.id;

  return (
    <Screen
      title={t('programs.detailTitle')}
      footer={canFund && <AllocateButton program={program} />}
    >
      <ProgramCard program={program} />
      <ProgramSections program={program} />
    </Screen>
  );
}
