import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { PROGRAM_LIMITS } from './programForm';
import { sizes, spacing } from '../../theme/tokens';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { TextField } from '../form/TextField';

const DRAG_DELAY_MS = 200;

/** One row of MilestoneListField. It has no remove button without `onRemove`. */
export function MilestoneField({ index, milestoneCount, onMove, onRemove }) {
  const { t } = useTranslation();
  const position = index + 1;
  const controls = (
    <View style={styles.controls}>
      {onRemove && (
        <Touchable
          role="button"
          aria-label={t('contractor.editor.removeMilestone', { position })}
          onPress={onRemove}
          style={styles.control}
        >
          <Icon name="trash-outline" color="danger" />
        </Touchable>
      )}
      {milestoneCount > 1 && (
        <DragHandle index={index} milestoneCount={milestoneCount} onMove={onMove} />
      )}
    </View>
  );

  return (
    <View style={styles.field}>
      <TextField
        name={`milestones.${index}.title`}
        label={t('contractor.editor.milestone', { position })}
        limits={PROGRAM_LIMITS.milestones.title}
        suffix={controls}
      />
    </View>
  );
}

/** A long press drags. A tap, or a screen reader's actions, offer the same moves without dragging. */
function DragHandle({ index, milestoneCount, onMove }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t('contractor.editor.moveMilestone', { position: index + 1 });
  const moves = [
    { name: 'up', label: t('contractor.editor.moveUp'), newIndex: index - 1 },
    { name: 'down', label: t('contractor.editor.moveDown'), newIndex: index + 1 },
  ].filter(({ newIndex }) => newIndex >= 0 && newIndex < milestoneCount);

  function applyMove(name) {
    setIsMenuOpen(false);
    onMove(moves.find((move) => move.name === name).newIndex);
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => setIsMenuOpen(true)}
        style={styles.control}
      >
        <Icon name="reorder-three" size={26} color="textMuted" />
      </Touchable>
      {isMenuOpen && (
        <BottomSheet title={label} onClose={() => setIsMenuOpen(false)}>
          <RowGroup>
            {moves.map((move) => (
              <ListRow
                key={move.name}
                icon={`arrow-${move.name}`}
                title={move.label}
                trailing={false}
                onPress={() => applyMove(move.name)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.md },
  controls: { flexDirection: 'row', marginEnd: -spacing.md },
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
