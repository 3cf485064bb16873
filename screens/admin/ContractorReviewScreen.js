import { useTranslation } from 'react-i18next';

import { ContactActions, ContactSummary } from '../../components/admin/Contact';
import { DecisionBar } from '../../components/admin/DecisionBar';
import { DecisionDetails, ReviewStatusBadge } from '../../components/admin/ReviewStatus';
import { useDisabledReason } from '../../components/admin/useAdminOps';
import { BadgeList } from '../../components/common/BadgeList';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import { IconCaption } from '../../components/common/IconCaption';
import { IconTile } from '../../components/common/IconTile';
import { Column, Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/screen/Screen';
import { getTradeIcon } from '../../constants/trades';
import { formatCountry, formatDate, formatTrade, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';

export function ContractorReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['AdminContractor']} */
  const { contractor, user } = route.params;
  const disabledReason = useDisabledReason(user.id);
  const review = {
    entity: 'contractor',
    subject: contractor.orgName,
    targets: [
      {
        label: contractor.orgName,
        // Without expectedStatus, a late rejection would revoke another reviewer's approval.
        payload: { id: contractor.id, expectedStatus: contractor.status },
      },
    ],
  };

  const footersByStatus = {
    pending: <DecisionBar {...review} ownerId={user.id} />,
    approved: (
      <Button
        label={t('admin.contractor.revoke')}
        variant="danger"
        disabledReason={disabledReason}
        onPress={() =>
          navigation.navigate('AdminRejection', {
            ...review,
            consequences: t('admin.contractor.revocationMessage'),
          })
        }
      />
    ),
  };

  return (
    <Screen
      title={t('common.roles.contractor')}
      subtitle={t('admin.review.submittedOn', { date: formatDate(contractor.submittedAt) })}
      isRefreshable={false}
      footer={footersByStatus[contractor.status]}
    >
      <Hero>
        <Row isSpread>
          <IconTile icon={getTradeIcon(contractor.trades[0])} tone="accent" size={52} />
          <ReviewStatusBadge status={contractor.status} />
        </Row>
        <Column>
          <Text variant="screenTitle" color="onHero">
            {isolateText(contractor.orgName)}
          </Text>
          <IconCaption
            icon="location-outline"
            color="onHeroMuted"
            text={joinCaption(contractor.city, formatCountry(contractor.country))}
          />
        </Column>
      </Hero>
      <DecisionDetails decidedAt={contractor.decidedAt} reviewNote={contractor.reviewNote} />
      <Card title={t('contractor.description')}>
        {contractor.description ? (
          <Text color="textMuted">{isolateText(contractor.description)}</Text>
        ) : null}
        <BadgeList labels={contractor.trades.map((trade) => formatTrade(trade))} />
      </Card>
      <Card>
        <ContactSummary user={user} caption={formatCountry(user.country)} />
        <ContactActions user={user} phoneE164={contractor.phoneE164} />
      </Card>
    </Screen>
  );
}
