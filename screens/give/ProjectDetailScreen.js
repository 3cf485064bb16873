import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { GoalProgress } from '../../components/common/GoalProgress';
import { IconButton } from '../../components/common/IconButton';
import { IconCaption } from '../../components/common/IconCaption';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Text } from '../../components/common/Text';
import { PaymentButtons } from '../../components/give/PaymentButtons';
import { ProjectBanner } from '../../components/give/ProjectBanner';
import { PublicProjectBadge } from '../../components/give/PublicProjectCard';
import { RecentDonations } from '../../components/give/RecentDonations';
import { UnsyncedProject } from '../../components/give/UnsyncedProject';
import { useProjectSharing } from '../../components/give/useProjectSharing';
import { ZakatNotice } from '../../components/give/ZakatNotice';
import { Screen } from '../../components/screen/Screen';
import { formatMoney } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectDonations, selectProject } from '../../store/selectors/giving';

/** Route param: `projectId`. */
export function ProjectDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useSelector((state) => selectProject(state, projectId));
  const donations = useSelector(selectDonations);
  const shareProject = useProjectSharing(project);
  if (!project) {
    return <UnsyncedProject key={projectId} />;
  }
  const isLive = project.status === 'live';
  const remainingMinor = project.goalMinor - project.raisedMinor;

  return (
    <Screen
      title={t('give.project.title')}
      headerAction={
        isLive && (
          <IconButton
            label={t('give.share.action')}
            icon="logo-whatsapp"
            tone="success"
            onPress={shareProject}
          />
        )
      }
      footer={isLive && <PaymentButtons project={project} />}
    >
      <ProjectBanner project={project} badge={<PublicProjectBadge project={project} />} />
      <Card>
        <Text role="heading" variant="screenTitle">
          {isolateText(project.title)}
        </Text>
        <GoalProgress {...project} />
        {isLive && remainingMinor > 0 && (
          <IconCaption
            icon="flag-outline"
            text={t('give.project.remaining', {
              amount: formatMoney(remainingMinor, project.currency),
            })}
          />
        )}
      </Card>
      {isLive ? <ZakatNotice /> : <Notice message={t('errors.project_not_live')} />}
      {project.description ? (
        <Card title={t('give.project.about')}>
          <Text color="textMuted">{isolateText(project.description)}</Text>
        </Card>
      ) : null}
      {isLive && (
        <RowGroup>
          <ListRow
            icon="cash-outline"
            title={t('give.record.title')}
            caption={t('give.record.caption')}
            onPress={() => navigation.navigate('RecordDonation', { prefill: { projectId } })}
          />
        </RowGroup>
      )}
      <RecentDonations
        donations={donations.filter((donation) => donation.projectId === projectId)}
      />
    </Screen>
  );
}
