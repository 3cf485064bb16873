import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../locales/i18n';
import { sizes } from '../../theme/tokens';
import { hasCompletedMilestone } from '../../utils/enrollments';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/**
 * A trainee's milestones. They are read-only without `onChange`.
 *
 * @param {object} props
 * @param {import('../../utils/enrollments').Enrollment} props.enrollment
 * @param {import('../../utils/enrollments').Program} props.program
 * @param {(milestoneId: string, isCompleted: boolean) => void} [props.onChange]
 */
export function MilestoneChecklist({ enrollment, program, onChange }) {
  return (
    <View>
      {program.milestones.map(({ id, title }) => {
        const isCompleted = hasCompletedMilestone(enrollment, id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isCompleted}
            isDisabled={!onChange}
            onPress={() => onChange(id, !isCompleted)}
          >
            <Row style={styles.row}>
              <Icon
                name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isCompleted ? 'success' : 'textMuted'}
              />
              <Column isFlexible>
                <Text>{isolateText(title)}</Text>
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
