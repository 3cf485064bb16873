import { getTradeIcon } from '../../constants/trades';
import { joinCaption } from '../../locales/format';
import { GoalProgress } from '../common/GoalProgress';
import { Summary } from '../common/ListRow';

/** @typedef {{program: import('../../api/schema').components['schemas']['Program']}} ProgramProps */

/**
 * Other props go to Summary.
 *
 * @param {ProgramProps} props
 */
export function ProgramSummary({ program, ...summaryProps }) {
  return (
    <Summary
      icon={getTradeIcon(program.trade)}
      title={program.title}
      caption={joinCaption(program.orgName, program.location)}
      {...summaryProps}
    />
  );
}

/** @param {ProgramProps} props */
export function ProgramFunding({ program }) {
  return (
    <GoalProgress
      raisedMinor={program.fundedMinor}
      goalMinor={program.fundingGoalMinor}
      currency={program.currency}
    />
  );
}
