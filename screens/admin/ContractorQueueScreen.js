import { QueueScreen } from '../../components/admin/QueueScreen';
import { ReviewStatusBadge } from '../../components/admin/ReviewStatus';
import { useQueue } from '../../components/admin/useAdminList';
import { BadgeList } from '../../components/common/BadgeList';
import { Card } from '../../components/common/Card';
import { Summary } from '../../components/common/ListRow';
import { getTradeIcon } from '../../constants/trades';
import { formatShortDate, formatTrade, joinCaption } from '../../locales/format';

export function ContractorQueueScreen({ navigation }) {
  const list = useQueue('contractors');

  /** @param {import('../../api/schema').components['schemas']['AdminContractor']} item */
  function renderItem({ contractor, user }) {
    return (
      <Card onPress={() => navigation.navigate('AdminContractor', { contractor, user })}>
        <Summary
          icon={getTradeIcon(contractor.trades[0])}
          title={contractor.orgName}
          caption={joinCaption(
            contractor.city,
            formatShortDate(contractor.decidedAt ?? contractor.submittedAt),
          )}
          badge={<ReviewStatusBadge status={contractor.status} />}
        />
        <BadgeList labels={contractor.trades.map((trade) => formatTrade(trade))} />
      </Card>
    );
  }

  return (
    <QueueScreen
      entity="contractor"
      list={list}
      getItemKey={(item) => item.contractor.id}
      renderItem={renderItem}
    />
  );
}
