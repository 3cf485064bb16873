import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NextStepHero } from './NextStepHero';
import { OwnEnrollmentCard } from './OwnEnrollmentCard';
import { PathStepper } from './PathStepper';
import { RejectionNotice } from './RejectionNotice';
import { getTradeIcon } from '../../constants/trades';
import { useRecord } from '../../hooks/useRecord';
import { formatDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import {
  selectCurrentApplication,
  selectFurthestEnrollment,
  selectOwnEnrollments,
} from '../../store/selectors/beneficiary';
import { isSeated } from '../../utils/enrollments';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { EnrollmentStatusBadge } from '../programs/EnrollmentStatusBadge';
import { SyncBadge } from '../sync/SyncBadge';

export function BeneficiaryHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useSelector(selectCurrentApplication);
  const enrollments = useSelector(selectOwnEnrollments);
  const furthestEnrollment = useSelector(selectFurthestEnrollment);
  const program = useRecord('programs', furthestEnrollment?.programId);
  const path = { application, enrollment: furthestEnrollment, program };

  return (
    <>
      <NextStepHero {...path} />
      {application?.status === 'rejected' && <RejectionNotice application={application} />}

      <SectionHeader title={t('beneficiary.path.title')} />
      <Card>
        <PathStepper {...path} />
      </Card>
      {furthestEnrollment && isSeated(furthestEnrollment) && (
        <OwnEnrollmentCard enrollment={furthestEnrollment} program={program} />
      )}

      {enrollments.length > 0 && (
        <>
          <SectionHeader title={t('programs.yourPrograms')} />
          <RowGroup>
            {enrollments.map((enrollment) => (
              <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
            ))}
          </RowGroup>
        </>
      )}
      {application && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('beneficiary.application.title')}
            caption={formatDate(application.createdAt)}
            onPress={() => navigation.navigate('OwnApplication', { applicationId: application.id })}
          />
        </RowGroup>
      )}
    </>
  );
}

function EnrollmentRow({ enrollment }) {
  const navigation = useNavigation();
  const program = useRecord('programs', enrollment.programId);
  return (
    <ListRow
      icon={getTradeIcon(program.trade)}
      title={isolateText(program.title)}
      caption={joinCaption(program.orgName, program.location)}
      badge={
        <>
          <EnrollmentStatusBadge status={enrollment.status} />
          <SyncBadge recordId={enrollment.id} />
        </>
      }
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    />
  );
}
