import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RequestActions, TraineeActions } from './EnrollmentActions';
import { formatTraineeName } from './formatTraineeName';
import { TraineeContact } from './TraineeContact';
import { formatShortDate } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { sizes, spacing } from '../../theme/tokens';
import { countCompletedMilestones, isRequested, isSeated } from '../../utils/enrollments';
import { calculatePercent } from '../../utils/money';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Summary } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { EnrollmentStatusBadge } from '../programs/EnrollmentStatusBadge';
import { SyncBadge } from '../sync/SyncBadge';

/**
 * A compact row that expands to the trainee's milestones, actions and phone number.
 *
 * @param {object} props
 * @param {import('../../utils/enrollments').Enrollment} props.enrollment
 * @param {(enrollmentId: string) => void} props.onToggle Must keep its identity.
 */
export function EnrollmentCard({ enrollment, program, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const done = countCompletedMilestones(enrollment, program);
  const total = program.milestones.length;
  const hasProgress = isSeated(enrollment);

  return (
    <Card style={styles.card}>
      <EnrollmentHeader
        id={enrollment.id}
        traineeName={enrollment.traineeName}
        status={enrollment.status}
        caption={
          hasProgress
            ? t('programs.milestonesDone', { done, total })
            : formatShortDate(enrollment.updatedAt)
        }
        percent={hasProgress ? calculatePercent(done, total) : null}
        isExpanded={isExpanded}
        onToggle={onToggle}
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
}

/** Takes primitives, because each outbox change rebuilds every enrollment that has an unsynced op. */
const EnrollmentHeader = memo(function EnrollmentHeader({
  id,
  traineeName,
  status,
  caption,
  percent,
  isExpanded,
  onToggle,
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityRole="button"
      aria-expanded={isExpanded}
      onPress={() => onToggle(id)}
      style={styles.header}
    >
      <Summary
        leading={<Avatar name={traineeName} />}
        title={isolateText(formatTraineeName({ traineeName }))}
        caption={caption}
        badge={
          <>
            <EnrollmentStatusBadge status={status} />
            <SyncBadge recordId={id} />
          </>
        }
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
      />
      {percent !== null && (
        <ProgressBar label={t('programs.milestoneCompletion')} percent={percent} color="success" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { gap: spacing.sm, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
