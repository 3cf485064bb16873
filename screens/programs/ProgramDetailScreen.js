import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EnrollmentAction } from '../../components/beneficiary/EnrollmentAction';
import { OwnEnrollmentCard } from '../../components/beneficiary/OwnEnrollmentCard';
import { OwnerActions } from '../../components/contractor/OwnerActions';
import { AllocateButton } from '../../components/member/AllocateButton';
import { ProgramCard } from '../../components/programs/ProgramCard';
import { ProgramSections } from '../../components/programs/ProgramSections';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { useRecord } from '../../hooks/useRecord';
import { selectOwnEnrollment } from '../../store/selectors/beneficiary';
import { selectOwnProgram } from '../../store/selectors/contractor';
import { selectUser } from '../../store/selectors/user';

export function ProgramDetailScreen({ route }) {
  const { t } = useTranslation();
  const { programId } = route.params;
  const { roles } = useSelector(selectUser);
  const publicProgram = useRecord('programs', programId);
  const ownProgram = useSelector((state) => selectOwnProgram(state, programId));
  const enrollment = useSelector((state) => selectOwnEnrollment(state, programId));
  const program = ownProgram ?? publicProgram;
  if (!program) {
    return <MissingRecordScreen title={t('programs.detailTitle')} />;
  }
  const isBeneficiary = roles.includes('beneficiary');
  const canFund = roles.includes('member') && program.status === 'open';

  const ownerActions = roles.includes('contractor') && <OwnerActions program={program} />;
  const visitorActions = (isBeneficiary || canFund) && (
    <>
      {isBeneficiary && <EnrollmentAction program={program} enrollment={enrollment} />}
      {canFund && <AllocateButton program={program} />}
    </>
  );

  return (
    <Screen title={t('programs.detailTitle')} footer={ownProgram ? ownerActions : visitorActions}>
      <OutboxNotice />
      <ProgramCard program={program} />
      {isBeneficiary && enrollment && (
        <OwnEnrollmentCard enrollment={enrollment} program={program} />
      )}
      <ProgramSections program={program} />
    </Screen>
  );
}
