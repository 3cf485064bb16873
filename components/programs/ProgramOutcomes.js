import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../locales/format';
import { ProgressRing } from '../common/ProgressRing';
import { StatStrip } from '../common/StatStrip';
import { Caption } from '../common/Text';

/** @param {import('./ProgramSummary').ProgramProps} props */
export function ProgramOutcomes({ program }) {
  const { t } = useTranslation();
  return (
    <>
      <StatStrip
        stats={[
          { label: t('programs.enrolled'), value: formatNumber(program.enrollmentCount) },
          { label: t('programs.graduated'), value: formatNumber(program.graduateCount) },
          { label: t('programs.independent'), value: formatNumber(program.independentCount) },
        ]}
      />
      {program.dropoutCount > 0 && (
        <Caption isCentered>{t('programs.dropoutCount', { count: program.dropoutCount })}</Caption>
      )}
    </>
  );
}

/** @param {import('./ProgramSummary').ProgramProps} props */
export function CompletionRing({ program }) {
  const { t } = useTranslation();
  return (
    <ProgressRing label={t('programs.milestoneCompletion')} percent={program.completionPercent} />
  );
}
