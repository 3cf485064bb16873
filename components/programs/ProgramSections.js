import { useTranslation } from 'react-i18next';

import { CompletionRing, ProgramOutcomes } from './ProgramOutcomes';
import { formatDate, formatNumber } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { Badge } from '../common/Badge';
import { BadgeList } from '../common/BadgeList';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow, Summary } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';

/**
 * Everything public about a program, below its card.
 *
 * @param {import('./ProgramSummary').ProgramProps} props
 */
export function ProgramSections({ program }) {
  const { t } = useTranslation();
  const { description, skills, schedule, milestones } = program;
  return (
    <>
      {description ? (
        <Card title={t('programs.about')}>
          <Text color="textMuted">{isolateText(description)}</Text>
        </Card>
      ) : null}

      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('programs.dateRange', {
            start: formatDate(program.startDate),
            end: formatDate(program.endDate),
          })}
          caption={schedule && isolateText(schedule)}
        />
        <ListRow
          icon="people-outline"
          title={t('programs.seatsTaken', {
            taken: program.occupiedSeatCount,
            seats: program.seats,
          })}
        />
      </RowGroup>

      {skills.length > 0 && (
        <Card title={t('programs.skills')}>
          <BadgeList labels={skills} />
        </Card>
      )}

      {milestones.length > 0 && (
        <Card title={t('programs.milestones')}>
          {milestones.map((milestone, index) => (
            <Row key={milestone.id}>
              <Badge label={formatNumber(index + 1)} />
              <Column isFlexible>
                <Text>{isolateText(milestone.title)}</Text>
              </Column>
            </Row>
          ))}
        </Card>
      )}

      {program.status !== 'draft' && (
        <Card>
          <Summary
            title={t('programs.outcomes')}
            caption={t('programs.milestoneCompletion')}
            trailing={<CompletionRing program={program} />}
          />
          <ProgramOutcomes program={program} />
        </Card>
      )}
    </>
  );
}
