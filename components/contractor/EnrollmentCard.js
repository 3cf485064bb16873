import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { RequestActions, TraineeActions } from './EnrollmentActions';
import { EnrollmentHeader } from './EnrollmentHeader';
import { TraineeContact } from './TraineeContact';
import { spacing } from '../../theme/tokens';
import { isRequested } from '../../utils/enrollments';
import { Card } from '../common/Card';

const flattenEnrollment = (enrollment) => ({
  ...enrollment,
  completedMilestoneIds: enrollment.completedMilestoneIds.join(),
});

/** Compares by value, because each outbox change rebuilds every record that has an unsynced op. */
function arePropsEqual(previous, next) {
  return (
    previous.isExpanded === next.isExpanded &&
    previous.onToggle === next.onToggle &&
    shallowEqual(previous.program, next.program) &&
    shallowEqual(flattenEnrollment(previous.enrollment), flattenEnrollment(next.enrollment))
  );
}

/** A compact row that expands to the trainee's milestones, actions and phone number. */
export const EnrollmentCard = memo(function EnrollmentCard({
  enrollment,
  program,
  isExpanded,
  onToggle,
}) {
  return (
    <Card style={styles.card}>
      <EnrollmentHeader
        enrollment={enrollment}
        program={program}
        isExpanded={isExpanded}
        onPress={() => onToggle(enrollment.id)}
      />
      {isRequested(enrollment) && <RequestActions enrollment={enrollment} program={program} />}
      {isExpanded && !isRequested(enrollment) && (
        <TraineeActions enrollment={enrollment} program={program} />
      )}
      {isExpanded && enrollment.traineePhoneE164 !== '' && (
        <TraineeContact phoneE164={enrollment.traineePhoneE164} />
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
