import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ChoiceRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { formatTraineeName } from '../../components/contractor/formatTraineeName';
import { useRoster } from '../../components/contractor/useRoster';
import { ListScreen } from '../../components/screen/ListScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { useRecord } from '../../hooks/useRecord';
import { isolateText } from '../../locales/i18n';
import { enqueueOps } from '../../store/outbox';
import { hasCompletedMilestone, isSeated } from '../../utils/enrollments';
import { toggleItem } from '../../utils/selection';

/** Completes one milestone for every trainee who lacks it, less those that the contractor excludes. */
export function ClassMilestoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { programId, milestoneId } = route.params;
  const program = useRecord('programs', programId);
  const enrollments = useRoster(programId);
  const [excludedIds, setExcludedIds] = useState([]);
  const milestone = program?.milestones.find(({ id }) => id === milestoneId);
  if (!milestone) {
    return <MissingRecordScreen title={t('contractor.classMilestone.title')} />;
  }

  const trainees = enrollments.filter(
    (enrollment) => isSeated(enrollment) && !hasCompletedMilestone(enrollment, milestoneId),
  );
  const selectedIds = trainees.map(({ id }) => id).filter((id) => !excludedIds.includes(id));

  async function completeMilestone() {
    const requests = selectedIds.map((id) => ({
      op: 'enrollment.setMilestone',
      payload: { id, milestoneId, completed: true },
    }));
    await dispatch(enqueueOps(requests));
    showSuccessToast(t('contractor.changesSaved'));
    navigation.goBack();
  }

  return (
    <ListScreen
      title={isolateText(milestone.title)}
      subtitle={t('contractor.classMilestone.title')}
      layout="rows"
      items={trainees}
      renderItem={(enrollment) => (
        <ChoiceRow
          role="checkbox"
          leading={<Avatar name={enrollment.traineeName} />}
          title={isolateText(formatTraineeName(enrollment))}
          isSelected={selectedIds.includes(enrollment.id)}
          onPress={() => setExcludedIds(toggleItem(excludedIds, enrollment.id))}
        />
      )}
      listHeader={<Notice message={t('contractor.classMilestone.hint')} />}
      footer={
        <Button
          label={t('contractor.classMilestone.confirm', { count: selectedIds.length })}
          icon="checkmark-done"
          disabledReason={
            selectedIds.length > 0 ? undefined : t('contractor.classMilestone.noneSelected')
          }
          onPress={completeMilestone}
        />
      }
    />
  );
}
