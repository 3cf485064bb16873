import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { MilestoneField } from './MilestoneField';
import { buildMilestone, PROGRAM_LIMITS } from './programForm';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const { maxItems } = PROGRAM_LIMITS.milestones;

/**
 * The form's `milestones`, in order. It must be inside reorderable-list's ScrollViewContainer.
 *
 * @param {object} props
 * @param {string[]} props.lockedIds The milestones that cannot be removed.
 * @param {number} props.minimumCount
 */
export function MilestoneListField({ lockedIds, minimumCount }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ name: 'milestones', keyName: 'key' });

  function renderMilestone({ item, index }) {
    const isRemovable = fields.length > minimumCount && !lockedIds.includes(item.id);
    return (
      <MilestoneField
        index={index}
        milestoneCount={fields.length}
        onMove={(newIndex) => move(index, newIndex)}
        onRemove={isRemovable ? () => remove(index) : undefined}
      />
    );
  }

  return (
    <>
      <Text color="textMuted">{t('contractor.editor.milestonesHint')}</Text>
      <Column>
        <NestedReorderableList
          data={fields}
          keyExtractor={(field) => field.key}
          renderItem={renderMilestone}
          onReorder={({ from, to }) => move(from, to)}
          // A field that is not mounted is not validated.
          initialNumToRender={maxItems}
          scrollEnabled={false}
          keyboardShouldPersistTaps="handled"
        />
        <Button
          label={t('contractor.editor.addMilestone')}
          icon="add"
          variant="tinted"
          disabledReason={
            fields.length < maxItems ? undefined : t('form.tooManyItems', { maximum: maxItems })
          }
          onPress={() => append(buildMilestone(''))}
        />
      </Column>
      {lockedIds.length > 0 && <Notice message={t('errors.milestone_in_use')} />}
    </>
  );
}
