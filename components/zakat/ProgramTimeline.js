import { useTranslation } from 'react-i18next';

import { formatDate, formatMoney } from '../../locales/format';
import { Card } from '../common/Card';
import { Stepper } from '../common/Stepper';

/**
 * The steps can finish in any order: a provider may be paid before training starts.
 *
 * @param {import('../programs/ProgramSummary').ProgramProps} props
 */
export function ProgramTimeline({ program }) {
  const { t } = useTranslation();
  const { fundedMinor, fundingGoalMinor, disbursedMinor, startedAt } = program;
  const isClosed = program.status === 'closed';

  const formatAmountShare = (partMinor, totalMinor) =>
    t('zakat.timeline.amountOfTotal', {
      amount: formatMoney(partMinor, program.currency),
      total: formatMoney(totalMinor, program.currency),
    });
  const describeTrainees = (number) => ({
    isDone: number > 0,
    caption:
      number > 0 && t('zakat.timeline.traineeShare', { number, total: program.enrollmentCount }),
  });
  const plannedStart =
    !isClosed && t('zakat.timeline.plannedFor', { date: formatDate(program.startDate) });

  const steps = [
    {
      icon: 'wallet-outline',
      title: t('zakat.timeline.funded'),
      caption: formatAmountShare(fundedMinor, fundingGoalMinor),
      isDone: program.status !== 'open' || fundedMinor >= fundingGoalMinor,
    },
    {
      icon: 'hammer-outline',
      title: t('zakat.timeline.started'),
      caption: startedAt ? formatDate(startedAt) : plannedStart,
      isDone: Boolean(startedAt),
    },
    {
      icon: 'cash-outline',
      title: t('zakat.timeline.disbursed'),
      caption: disbursedMinor > 0 && formatAmountShare(disbursedMinor, fundedMinor),
      isDone: disbursedMinor > 0,
    },
    {
      icon: 'school-outline',
      title: t('programs.graduated'),
      ...describeTrainees(program.graduateCount),
    },
    {
      icon: 'briefcase-outline',
      title: t('programs.independent'),
      ...describeTrainees(program.independentCount),
    },
  ];
  const currentStep = isClosed ? undefined : steps.find((step) => !step.isDone);

  function getState(step) {
    if (step.isDone) {
      return 'done';
    }
    return step === currentStep ? 'current' : 'upcoming';
  }

  return (
    <Card title={t('zakat.timeline.title')}>
      <Stepper steps={steps.map((step) => ({ ...step, state: getState(step) }))} />
    </Card>
  );
}
