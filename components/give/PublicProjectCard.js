import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProjectCard } from './ProjectCard';
import { Badge } from '../common/Badge';

/** @typedef {{project: import('../../api/schema').components['schemas']['Project']}} ProjectProps */

/**
 * A verified project as donors see it in a list.
 *
 * @param {ProjectProps} props
 */
export function PublicProjectCard({ project }) {
  const navigation = useNavigation();
  return (
    <ProjectCard
      project={project}
      badge={<PublicProjectBadge project={project} />}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}

/** @param {ProjectProps} props */
export function PublicProjectBadge({ project }) {
  const { t } = useTranslation();
  if (project.status !== 'live') {
    return <Badge tone="neutral" icon="lock-closed" label={t('give.project.closed')} />;
  }
  return project.raisedMinor < project.goalMinor ? (
    <Badge tone="surface" icon="shield-checkmark" label={t('give.project.verified')} />
  ) : (
    <Badge tone="success" icon="checkmark-circle" label={t('give.project.goalReached')} />
  );
}
