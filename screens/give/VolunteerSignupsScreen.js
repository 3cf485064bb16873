import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BadgeList } from '../../components/common/BadgeList';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconCaption } from '../../components/common/IconCaption';
import { Column } from '../../components/common/Layout';
import { Summary } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ListScreen } from '../../components/screen/ListScreen';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { VOLUNTEER_KIND_ICONS } from '../../constants/giving';
import { formatShortDate, formatPhoneNumber } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectVolunteerSignups } from '../../store/selectors/giving';

export function VolunteerSignupsScreen({ navigation }) {
  const { t } = useTranslation();
  const signups = useSelector(selectVolunteerSignups);
  return (
    <ListScreen
      title={t('give.volunteer.signups')}
      items={signups}
      renderItem={(signup) => <SignupCard signup={signup} />}
      listHeader={
        <>
          <OutboxNotice />
          {signups.length > 0 && (
            <Notice icon="call-outline" message={t('give.volunteer.nextStep')} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={VOLUNTEER_KIND_ICONS.volunteer}
          title={t('give.volunteer.title')}
          message={t('give.volunteer.invitation')}
        />
      }
      footer={
        <Button
          label={t('give.volunteer.add')}
          icon="add"
          variant="tinted"
          onPress={() => navigation.navigate('Volunteer')}
        />
      }
    />
  );
}

/** @param {{signup: import('../../api/schema').components['schemas']['VolunteerSignup']}} props */
function SignupCard({ signup }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Summary
        icon={VOLUNTEER_KIND_ICONS[signup.kind]}
        tone="accent"
        title={t(`give.volunteer.kinds.${signup.kind}`)}
        caption={formatShortDate(signup.createdAt)}
        badge={<SyncBadge recordId={signup.id} />}
      />
      <Column gap="xs">
        <IconCaption icon="time-outline" text={isolateText(signup.availability)} />
        <IconCaption icon="call-outline" text={formatPhoneNumber(signup.phoneE164)} />
      </Column>
      {signup.skills.length > 0 && <BadgeList labels={signup.skills} />}
    </Card>
  );
}
