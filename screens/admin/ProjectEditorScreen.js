import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProjectImageField } from '../../components/admin/ProjectImageField';
import { useAdminForm, useDisabledReason } from '../../components/admin/useAdminOps';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { AmountField } from '../../components/form/AmountField';
import { parseAmountInput } from '../../components/form/amountInput';
import { CurrencyField } from '../../components/form/CurrencyField';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { formatAmountInput } from '../../locales/format';
import { selectUser } from '../../store/selectors/user';

const LIMITS = fieldLimits['project.create'];

/** Route param: `project`, absent for a new one. */
export function ProjectEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['Project'] | undefined} */
  const project = route.params?.project;
  const user = useSelector(selectUser);
  const form = useAdminForm({
    imageUrl: project?.imageUrl ?? '',
    title: project?.title ?? '',
    description: project?.description ?? '',
    currency: project?.currency ?? user.currency,
    goal: project ? formatAmountInput(project.goalMinor, project.currency) : '',
    paypalUrl: project?.paypalUrl ?? '',
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [isUploading, setIsUploading] = useState(false);
  const disabledReason = useDisabledReason();

  async function saveProject({ imageUrl, title, description, goal, paypalUrl }) {
    const savedProject = await form.sendOp(project ? 'project.update' : 'project.create', {
      id: project?.id,
      title: title.trim(),
      description: description.trim(),
      goalMinor: parseAmountInput(goal, currency),
      currency,
      imageUrl,
      paypalUrl: paypalUrl.trim(),
    });
    showSuccessToast(t('admin.projects.saved'));
    navigation.popTo('AdminProject', { project: savedProject });
  }

  return (
    <FormScreen
      form={form}
      title={project ? t('admin.projects.edit') : t('admin.projects.create')}
      submitLabel={t('common.save')}
      disabledReason={isUploading ? t('admin.projects.uploading') : disabledReason}
      onSubmit={saveProject}
    >
      <TextField name="title" label={t('admin.projects.title')} limits={LIMITS.title} />
      <TextField
        name="description"
        label={t('admin.projects.description')}
        limits={LIMITS.description}
        multiline
      />
      {!project?.verified && <CurrencyField label={t('form.currency')} />}
      <AmountField
        name="goal"
        label={t('admin.projects.goal')}
        icon="flag-outline"
        currency={currency}
        maximumMinor={LIMITS.goalMinor.maximum}
      />
      <TextField
        name="paypalUrl"
        label={t('admin.projects.paypalUrl')}
        icon="logo-paypal"
        limits={LIMITS.paypalUrl}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isLeftToRight
        isOptional
      />
      <ProjectImageField name="imageUrl" projectId={project?.id} onBusyChange={setIsUploading} />
      <Notice
        message={project?.verified ? t('admin.projects.liveNote') : t('admin.projects.draftNote')}
      />
    </FormScreen>
  );
}
