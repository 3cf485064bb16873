import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { formatMoney } from '../../locales/format';
import { showErrorToast } from '../common/Toast';

/** Returns a function that shares the project's title, progress and public page. */
export function useProjectSharing(project) {
  const { t } = useTranslation();
  const { apiUrl, shareText } = useServices();
  const [shareProject] = useAsyncAction(() => {
    const appeal = t('give.share.text', {
      raised: formatMoney(project.raisedMinor, project.currency),
      goal: formatMoney(project.goalMinor, project.currency),
    });
    return shareText([project.title, appeal, `${apiUrl}/projects/${project.id}`].join('\n'));
  }, showErrorToast);
  return shareProject;
}
