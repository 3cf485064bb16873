import { ContactSummary } from '../../components/admin/Contact';
import { QueueScreen } from '../../components/admin/QueueScreen';
import { ReviewStatusBadge } from '../../components/admin/ReviewStatus';
import { useQueue } from '../../components/admin/useAdminList';
import { Card } from '../../components/common/Card';
import { formatShortDate, formatTrade, joinCaption } from '../../locales/format';

export function ApplicationQueueScreen({ navigation }) {
  const list = useQueue('applications');

  /** @param {import('../../api/schema').components['schemas']['AdminApplication']} item */
  function renderItem({ application, user }) {
    return (
      <Card onPress={() => navigation.navigate('AdminApplication', { application, user })}>
        <ContactSummary
          user={user}
          caption={joinCaption(
            formatTrade(application.desiredTrade),
            formatShortDate(application.decidedAt ?? application.createdAt),
          )}
          badge={<ReviewStatusBadge status={application.status} />}
        />
      </Card>
    );
  }

  return (
    <QueueScreen
      entity="application"
      list={list}
      getItemKey={(item) => item.application.id}
      renderItem={renderItem}
    />
  );
}
