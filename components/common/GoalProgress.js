import { useTranslation } from 'react-i18next';

import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Caption, Text } from './Text';
import { formatMoney, formatPercent } from '../../locales/format';
import { calculatePercent } from '../../utils/money';

/** A bar with the amount raised, the goal and the percentage. */
export function GoalProgress({ raisedMinor, goalMinor, currency }) {
  const { t } = useTranslation();
  const percent = calculatePercent(raisedMinor, goalMinor);
  return (
    <Column gap="sm">
      <ProgressBar label={t('programs.funding')} percent={percent} />
      <Row>
        <Column isFlexible>
          <Text variant="title">
            {formatMoney(raisedMinor, currency)}{' '}
            <Caption>{t('common.ofGoal', { goal: formatMoney(goalMinor, currency) })}</Caption>
          </Text>
        </Column>
        <Text variant="label" color="primary">
          {formatPercent(percent)}
        </Text>
      </Row>
    </Column>
  );
}
