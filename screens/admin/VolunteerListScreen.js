import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { ContactActions, ContactSummary } from '../../components/admin/Contact';
import { useAdminList } from '../../components/admin/useAdminList';
import { Badge } from '../../components/common/Badge';
import { BadgeList } from '../../components/common/BadgeList';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconCaption } from '../../components/common/IconCaption';
import { formatCountry, formatShortDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';

export function VolunteerListScreen() {
  const { t } = useTranslation();
  const list = useAdminList('volunteers');

  /** @param {import('../../api/schema').components['schemas']['AdminVolunteer']} item */
  function renderItem({ signup, user }) {
    return (
      <Card>
        <ContactSummary
          user={user}
          caption={joinCaption(formatCountry(signup.country), formatShortDate(signup.createdAt))}
          badge={<Badge tone="success" label={t(`give.volunteer.kinds.${signup.kind}`)} />}
        />
        {signup.skills.length > 0 && <BadgeList labels={signup.skills} />}
        <IconCaption icon="time-outline" color="text" text={isolateText(signup.availability)} />
        <ContactActions user={user} phoneE164={signup.phoneE164} />
      </Card>
    );
  }

  return (
    <AdminListScreen
      title={t('admin.volunteers.title')}
      list={list}
      getItemKey={(item) => item.signup.id}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon="hand-left-outline"
          title={t('admin.volunteers.emptyTitle')}
          message={t('admin.volunteers.emptyMessage')}
          actionLabel={t('common.refresh')}
          onAction={list.refresh}
        />
      }
    />
  );
}
