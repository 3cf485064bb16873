import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';

import { showSuccessToast } from '../../components/common/Toast';
import { MilestoneListField } from '../../components/contractor/MilestoneListField';
import {
  CapacityFields,
  ScheduleFields,
  SubjectFields,
} from '../../components/contractor/ProgramFields';
import {
  buildBlankValues,
  buildCopyValues,
  buildPayload,
  buildValues,
} from '../../components/contractor/programForm';
import { StepFormScreen } from '../../components/screen/StepFormScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useRecord } from '../../hooks/useRecord';
import { selectProgramEnrollments, selectRegistration } from '../../store/selectors/contractor';
import { selectUser } from '../../store/selectors/user';

/**
 * Route params, one at most: `programId` to edit, `templateId` to copy a program into a new draft, or
 * `draft`, a rejected outbox item.
 */
export function ProgramEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draft, templateId, programId = draft?.payload.id } = route.params ?? {};
  const user = useSelector(selectUser);
  const registration = useSelector(selectRegistration);
  const program = useRecord('programs', programId);
  const template = useRecord('programs', templateId);
  const enrollments = useSelector((state) => selectProgramEnrollments(state, program?.id));
  const lockedMilestones = enrollments.length > 0 ? program.milestones : [];
  const publishedProgram = program?.publishedAt ? program : undefined;

  const [initialValues] = useState(() => {
    if (template) {
      return buildCopyValues(template);
    }
    const details = draft?.payload ?? program;
    return details
      ? buildValues(details, lockedMilestones)
      : buildBlankValues(registration.city, user.currency);
  });
  const form = useAppForm(initialValues, draft);

  async function createProgram(values) {
    const id = await form.saveOp('program.create', buildPayload(values));
    showSuccessToast(t('contractor.editor.draftSaved'));
    navigation.replace('ManageProgram', { programId: id });
  }

  async function updateProgram(values) {
    await form.saveOp('program.update', { ...buildPayload(values), id: programId });
    showSuccessToast(t('contractor.changesSaved'));
    navigation.goBack();
  }

  const steps = [
    {
      icon: 'construct-outline',
      title: t('contractor.editor.subjectStep'),
      content: <SubjectFields />,
    },
    {
      icon: 'calendar-outline',
      title: t('contractor.editor.scheduleStep'),
      content: <ScheduleFields />,
    },
    {
      icon: 'people-outline',
      title: t('contractor.editor.capacityStep'),
      content: <CapacityFields publishedProgram={publishedProgram} />,
    },
    {
      icon: 'flag-outline',
      title: t('programs.milestones'),
      scrollComponent: ScrollViewContainer,
      content: (
        <MilestoneListField
          lockedIds={lockedMilestones.map(({ id }) => id)}
          minimumCount={publishedProgram ? 1 : 0}
        />
      ),
    },
  ];

  return (
    <StepFormScreen
      form={form}
      title={program ? t('contractor.editProgram') : t('contractor.newProgram')}
      steps={steps}
      submitLabel={program ? t('common.save') : t('contractor.editor.saveDraft')}
      onSubmit={program ? updateProgram : createProgram}
    />
  );
}
