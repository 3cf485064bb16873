import { useTranslation } from 'react-i18next';

import { DecisionBar } from '../../components/admin/DecisionBar';
import {
  DecisionDetails,
  getProjectReviewStatus,
  ReviewStatusBadge,
} from '../../components/admin/ReviewStatus';
import { useAdminOps, useDisabledReason } from '../../components/admin/useAdminOps';
import { Button, ButtonRow } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { Text } from '../../components/common/Text';
import { showSuccessToast } from '../../components/common/Toast';
import { ProjectCard } from '../../components/give/ProjectCard';
import { Screen } from '../../components/screen/Screen';
import { isolateText } from '../../locales/i18n';

/** Route param: `project`. */
export function ProjectReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  /** @type {{project: import('../../api/schema').components['schemas']['Project']}} */
  const { project } = route.params;
  const { sendOp } = useAdminOps();
  const disabledReason = useDisabledReason();
  const status = getProjectReviewStatus(project);
  const target = { label: project.title, payload: { id: project.id } };

  async function closeProject() {
    await sendOp('project.close', { id: project.id });
    showSuccessToast(t('admin.projects.closed'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('admin.projects.detailTitle')}
      isRefreshable={false}
      footer={status === 'pending' && <DecisionBar entity="project" targets={[target]} />}
    >
      <ProjectCard
        project={{ ...project, description: '' }}
        badge={<ReviewStatusBadge status={status} />}
      />
      <DecisionDetails decidedAt={project.decidedAt} reviewNote={project.reviewNote} />
      {project.description ? (
        <Card title={t('admin.projects.description')}>
          <Text color="textMuted">{isolateText(project.description)}</Text>
        </Card>
      ) : null}
      {project.paypalUrl ? (
        <Card title={t('admin.projects.paypalUrl')}>
          <Text color="textMuted" selectable>
            {isolateText(project.paypalUrl)}
          </Text>
        </Card>
      ) : null}
      {status !== 'closed' && (
        <ButtonRow>
          <Button
            label={t('common.edit')}
            icon="create-outline"
            variant="tinted"
            onPress={() => navigation.navigate('AdminProjectEditor', { project })}
          />
          <ConfirmButton
            label={t('admin.projects.close')}
            icon="lock-closed-outline"
            variant="danger"
            disabledReason={disabledReason}
            title={project.title}
            message={t('admin.projects.closeMessage')}
            onConfirm={closeProject}
          />
        </ButtonRow>
      )}
    </Screen>
  );
}
