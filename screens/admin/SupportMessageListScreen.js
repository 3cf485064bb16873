import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { ContactActions, ContactSummary } from '../../components/admin/Contact';
import { useAdminList } from '../../components/admin/useAdminList';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { formatShortDate, formatTime, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';

export function SupportMessageListScreen() {
  const { t } = useTranslation();
  const list = useAdminList('support-messages');

  /** @param {import('../../api/schema').components['schemas']['AdminSupportMessage']} item */
  function renderItem({ message, user }) {
    return (
      <Card>
        <ContactSummary
          user={user}
          caption={joinCaption(formatShortDate(message.createdAt), formatTime(message.createdAt))}
        />
        <Column gap="xs">
          <Text variant="title">{isolateText(message.subject)}</Text>
          <Text selectable>{isolateText(message.body)}</Text>
        </Column>
        <ContactActions user={user} mailSubject={message.subject} />
      </Card>
    );
  }

  return (
    <AdminListScreen
      title={t('admin.support.title')}
      list={list}
      getItemKey={(item) => item.message.id}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('admin.support.emptyTitle')}
          message={t('admin.support.emptyMessage')}
          actionLabel={t('common.refresh')}
          onAction={list.refresh}
        />
      }
    />
  );
}
