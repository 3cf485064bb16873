import { useTranslation } from 'react-i18next';

import { ApplicationSummary } from '../../components/beneficiary/ApplicationSummary';
import { RejectionNotice } from '../../components/beneficiary/RejectionNotice';
import { Notice } from '../../components/common/Notice';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecord } from '../../hooks/useRecord';
import { formatDate } from '../../locales/format';

export function OwnApplicationScreen({ route }) {
  const { t } = useTranslation();
  const application = useRecord('applications', route.params.applicationId);
  if (!application) {
    return <MissingRecordScreen title={t('beneficiary.application.title')} />;
  }
  const { id, status, createdAt, decidedAt } = application;

  return (
    <Screen title={t('beneficiary.application.title')} headerAction={<SyncBadge recordId={id} />}>
      {status === 'rejected' ? (
        <RejectionNotice application={application} />
      ) : (
        <Notice
          tone={status === 'approved' ? 'success' : 'primary'}
          title={t(`beneficiary.application.statuses.${status}`)}
          message={formatDate(decidedAt ?? createdAt)}
        />
      )}
      <ApplicationSummary answers={application} />
    </Screen>
  );
}
