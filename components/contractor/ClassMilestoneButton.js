import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../locales/i18n';
import { hasCompletedMilestone } from '../../utils/enrollments';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Asks which milestone to complete for `trainees`, the seated enrollments of program. */
export function ClassMilestoneButton({ program, trainees }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openMilestone(milestoneId) {
    setIsOpen(false);
    navigation.navigate('ClassMilestone', { programId: program.id, milestoneId });
  }

  function renderMilestone({ id, title }) {
    const done = trainees.filter((trainee) => hasCompletedMilestone(trainee, id)).length;
    const isCompleted = done === trainees.length;
    return (
      <ListRow
        key={id}
        icon={isCompleted ? 'checkmark-done' : 'flag-outline'}
        tone={isCompleted ? 'success' : 'primary'}
        title={isolateText(title)}
        caption={t('contractor.classMilestone.progress', { done, total: trainees.length })}
        onPress={isCompleted ? undefined : () => openMilestone(id)}
      />
    );
  }

  return (
    <>
      <Button
        label={t('contractor.classMilestone.title')}
        icon="checkmark-done"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('contractor.classMilestone.choose')} onClose={() => setIsOpen(false)}>
          <RowGroup>{program.milestones.map(renderMilestone)}</RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
