import { useTranslation } from 'react-i18next';

import { QueueScreen } from '../../components/admin/QueueScreen';
import { getProjectReviewStatus, ReviewStatusBadge } from '../../components/admin/ReviewStatus';
import { useQueue } from '../../components/admin/useAdminList';
import { Button } from '../../components/common/Button';
import { ProjectCard } from '../../components/give/ProjectCard';

export function ProjectQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const list = useQueue('projects');

  /** @param {import('../../api/schema').components['schemas']['Project']} project */
  function renderItem(project) {
    return (
      <ProjectCard
        project={project}
        badge={<ReviewStatusBadge status={getProjectReviewStatus(project)} />}
        onPress={() => navigation.navigate('AdminProject', { project })}
      />
    );
  }

  return (
    <QueueScreen
      entity="project"
      list={list}
      renderItem={renderItem}
      footer={
        !list.errorCode && (
          <Button
            label={t('admin.projects.create')}
            icon="add"
            onPress={() => navigation.navigate('AdminProjectEditor')}
          />
        )
      }
    />
  );
}
