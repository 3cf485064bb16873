import { useTranslation } from 'react-i18next';

import { getTradeIcon } from '../../constants/trades';
import {
  formatMoney,
  formatNumber,
  formatTrade,
  joinCaption,
  formatPhoneNumber,
} from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';

/** @param {{answers: import('../../api/schema').components['schemas']['ApplicationSubmitPayload']}} props */
export function ApplicationSummary({ answers }) {
  const { t } = useTranslation();
  const tagLabels = answers.circumstanceTags.map((tag) => t(`beneficiary.circumstances.${tag}`));
  return (
    <>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title={formatNumber(answers.householdSize)}
          caption={t('beneficiary.application.labels.householdSize')}
        />
        <ListRow
          icon="people-outline"
          title={formatNumber(answers.dependants)}
          caption={t('beneficiary.application.labels.dependants')}
        />
        <ListRow
          icon="cash-outline"
          title={formatMoney(answers.monthlyIncomeMinor, answers.currency)}
          caption={t('beneficiary.application.labels.monthlyIncome')}
        />
        <ListRow
          icon="heart-outline"
          title={joinCaption(...tagLabels) || t('form.none')}
          caption={t('beneficiary.application.labels.circumstances')}
        />
        <ListRow
          icon={getTradeIcon(answers.desiredTrade)}
          title={isolateText(formatTrade(answers.desiredTrade))}
          caption={t('programs.fields.trade')}
        />
        <ListRow
          icon="call-outline"
          title={formatPhoneNumber(answers.phoneE164) || t('form.none')}
          caption={t('form.phone')}
        />
      </RowGroup>
      {answers.circumstances ? (
        <Card title={t('beneficiary.application.labels.details')}>
          <Text color="textMuted">{isolateText(answers.circumstances)}</Text>
        </Card>
      ) : null}
      <Notice icon="lock-closed-outline" message={t('beneficiary.application.privacy')} />
    </>
  );
}
