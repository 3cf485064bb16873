import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EntryRow } from './EntryRow';
import { useRecord } from '../../hooks/useRecord';
import { selectHasRole } from '../../store/selectors/user';
import { selectUserId } from '../../store/sessionSlice';
import { formatTraineeName } from '../contractor/formatTraineeName';

const APPEARANCES_BY_ACTION = {
  request: { icon: 'hand-left-outline', tone: 'warning' },
  accept: { icon: 'person-add-outline', tone: 'success' },
  approve: { icon: 'shield-checkmark-outline', tone: 'success' },
  reject: { icon: 'close-circle-outline', tone: 'danger' },
  withdraw: { icon: 'log-out-outline', tone: 'neutral' },
  completeMilestone: { icon: 'checkmark-circle-outline', tone: 'primary' },
  reopenMilestone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  graduate: { icon: 'school-outline', tone: 'success' },
  markIndependent: { icon: 'briefcase-outline', tone: 'accent' },
  publish: { icon: 'megaphone-outline', tone: 'success' },
  start: { icon: 'flag-outline', tone: 'primary' },
  close: { icon: 'lock-closed-outline', tone: 'neutral' },
  cancel: { icon: 'close-circle-outline', tone: 'danger' },
  pay: { icon: 'cash-outline', tone: 'success' },
  reverse: { icon: 'arrow-undo-outline', tone: 'warning' },
};

/** Opens screenName only while the user holds requiredRole. Other props go to EntryRow. */
function TrainingRow({ entry, requiredRole, screenName, params, ...rowProps }) {
  const navigation = useNavigation();
  const hasRole = useSelector((state) => selectHasRole(state, requiredRole));
  return (
    <EntryRow
      entry={entry}
      {...APPEARANCES_BY_ACTION[entry.action]}
      onPress={hasRole ? () => navigation.navigate(screenName, params) : undefined}
      {...rowProps}
    />
  );
}

function useProgramTitle(programId) {
  const { t } = useTranslation();
  return useRecord('programs', programId)?.title ?? t('programs.detailTitle');
}

function EnrollmentRow({ entry }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const enrollment = useRecord('enrollments', entry.entityId);
  const params = { programId: enrollment?.programId };
  const program = useProgramTitle(params.programId);

  return enrollment?.contractorUserId === userId ? (
    <TrainingRow
      entry={entry}
      title={t(`contractor.events.enrollment.${entry.action}`, {
        name: formatTraineeName(enrollment),
      })}
      detail={program}
      requiredRole="contractor"
      screenName="Enrollments"
      params={params}
    />
  ) : (
    <TrainingRow
      entry={entry}
      title={t(`beneficiary.events.enrollment.${entry.action}`, { program })}
      requiredRole="beneficiary"
      screenName="ProgramDetail"
      params={params}
    />
  );
}

function ProgramRow({ entry }) {
  const { t } = useTranslation();
  const program = useProgramTitle(entry.entityId);
  return (
    <TrainingRow
      entry={entry}
      title={t(`contractor.events.program.${entry.action}`, { program })}
      requiredRole="contractor"
      screenName="ManageProgram"
      params={{ programId: entry.entityId }}
    />
  );
}

function DisbursementRow({ entry }) {
  const { t } = useTranslation();
  const programId = useRecord('disbursements', entry.entityId)?.programId;
  const program = useProgramTitle(programId);
  return (
    <TrainingRow
      entry={entry}
      title={t(`contractor.events.disbursement.${entry.action}`)}
      detail={program}
      requiredRole="contractor"
      screenName="ReceivedDisbursements"
      params={{ programId }}
    />
  );
}

function ContractorRow({ entry }) {
  const { t } = useTranslation();
  return (
    <TrainingRow
      entry={entry}
      title={t(`contractor.events.registration.${entry.action}`)}
      requiredRole="contractor"
      screenName="ContractorRegistration"
    />
  );
}

function ApplicationRow({ entry }) {
  const { t } = useTranslation();
  return (
    <TrainingRow
      entry={entry}
      title={t(`beneficiary.events.application.${entry.action}`)}
      requiredRole="beneficiary"
      screenName="OwnApplication"
      params={{ applicationId: entry.entityId }}
    />
  );
}

export const trainingRows = {
  application: ApplicationRow,
  contractor: ContractorRow,
  disbursement: DisbursementRow,
  enrollment: EnrollmentRow,
  program: ProgramRow,
};
