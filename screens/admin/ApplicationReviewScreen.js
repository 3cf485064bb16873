import { useTranslation } from 'react-i18next';

import { ContactActions, ContactSummary, formatContactName } from '../../components/admin/Contact';
import { DecisionBar } from '../../components/admin/DecisionBar';
import { DecisionDetails, ReviewStatusBadge } from '../../components/admin/ReviewStatus';
import { useClaimedStatus } from '../../components/admin/useClaimedStatus';
import { BadgeList } from '../../components/common/BadgeList';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/screen/Screen';
import {
  formatCountry,
  formatDate,
  formatMoney,
  formatNumber,
  formatTrade,
} from '../../locales/format';
import { isolateText } from '../../locales/i18n';

export function ApplicationReviewScreen({ route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['AdminApplication']} */
  const { application, user } = route.params;
  const { circumstances, circumstanceTags, rejectionReason, decidedAt } = application;
  const status = useClaimedStatus(application);
  const target = { label: formatContactName(user), payload: { id: application.id } };

  return (
    <Screen
      title={t('admin.application.title')}
      subtitle={t('admin.review.submittedOn', { date: formatDate(application.createdAt) })}
      isRefreshable={false}
      footer={
        !decidedAt && <DecisionBar entity="application" targets={[target]} ownerId={user.id} />
      }
    >
      <Card>
        <ContactSummary
          user={user}
          caption={formatCountry(user.country)}
          badge={<ReviewStatusBadge status={status} />}
        />
        <ContactActions user={user} phoneE164={application.phoneE164} />
      </Card>
      <DecisionDetails
        decidedAt={decidedAt}
        reason={rejectionReason && t(`beneficiary.rejectionReasons.${rejectionReason}`)}
        reviewNote={application.reviewNote}
      />
      <RowGroup>
        <DetailRow
          label={t('admin.application.monthlyIncome')}
          value={formatMoney(application.monthlyIncomeMinor, application.currency)}
        />
        <DetailRow
          label={t('admin.application.householdSize')}
          value={formatNumber(application.householdSize)}
        />
        <DetailRow
          label={t('admin.application.dependants')}
          value={formatNumber(application.dependants)}
        />
        <DetailRow
          label={t('admin.application.desiredTrade')}
          value={formatTrade(application.desiredTrade)}
        />
      </RowGroup>
      {circumstances || circumstanceTags.length > 0 ? (
        <Card title={t('admin.application.circumstances')}>
          {circumstanceTags.length > 0 && (
            <BadgeList
              labels={circumstanceTags.map((tag) => t(`beneficiary.circumstances.${tag}`))}
            />
          )}
          {circumstances ? <Text color="textMuted">{isolateText(circumstances)}</Text> : null}
        </Card>
      ) : null}
    </Screen>
  );
}
