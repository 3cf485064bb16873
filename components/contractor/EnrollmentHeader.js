import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTraineeName } from './formatTraineeName';
import { formatShortDate } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { sizes } from '../../theme/tokens';
import { countCompletedMilestones, isSeated } from '../../utils/enrollments';
import { calculatePercent } from '../../utils/money';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Caption, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { EnrollmentStatusBadge } from '../programs/EnrollmentStatusBadge';
import { SyncBadge } from '../sync/SyncBadge';

/** @param {{enrollment: import('../../utils/enrollments').Enrollment}} props */
export function EnrollmentHeader({ enrollment, program, isExpanded, onPress }) {
  const { t } = useTranslation();
  const done = countCompletedMilestones(enrollment, program);
  const total = program.milestones.length;
  const hasProgress = isSeated(enrollment);

  return (
    <Touchable role="button" aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      <Row gap="sm">
        <Avatar name={enrollment.traineeName} />
        <Column isFlexible>
          <Row gap="xs" isSpread style={styles.nameRow}>
            <Text variant="title" style={styles.name}>
              {isolateText(formatTraineeName(enrollment))}
            </Text>
            <EnrollmentStatusBadge status={enrollment.status} />
          </Row>
          <Caption>
            {hasProgress
              ? t('programs.milestonesDone', { done, total })
              : formatShortDate(enrollment.updatedAt)}
          </Caption>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Row>
      <Row gap="sm" style={styles.syncRow}>
        {hasProgress && (
          <Column isFlexible style={styles.progress}>
            <ProgressBar
              label={t('programs.milestoneCompletion')}
              percent={calculatePercent(done, total)}
              color="success"
            />
          </Column>
        )}
        <SyncBadge recordId={enrollment.id} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  nameRow: { rowGap: 0 },
  name: { flexShrink: 1 },
  syncRow: { justifyContent: 'flex-end' },
  // As tall as the sync badge, so that the checkboxes below do not move when it appears.
  progress: { minHeight: 24, justifyContent: 'center' },
});
