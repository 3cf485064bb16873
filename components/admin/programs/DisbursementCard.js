import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDate, formatMoney } from '../../../locales/format';
import { isolateText } from '../../../locales/i18n';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Summary } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Text } from '../../common/Text';

/** @param {{disbursement: import('../../../api/schema').components['schemas']['Disbursement']}} props */
export function DisbursementCard({ disbursement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaid = disbursement.status === 'paid';
  const tone = isPaid ? 'success' : 'neutral';
  return (
    <Card>
      <Summary
        icon="cash-outline"
        tone={tone}
        title={formatMoney(disbursement.amountMinor, disbursement.currency)}
        caption={formatDate(disbursement.date)}
        badge={
          <Badge
            tone={tone}
            label={t(`accounting.disbursements.statuses.${disbursement.status}`)}
          />
        }
      />
      {disbursement.note ? <Text color="textMuted">{isolateText(disbursement.note)}</Text> : null}
      {isPaid ? (
        <Button
          label={t('accounting.disbursements.reverse')}
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => navigation.navigate('AdminReverseDisbursement', { disbursement })}
        />
      ) : (
        <Notice icon="arrow-undo-outline" message={isolateText(disbursement.reversalNote)} />
      )}
    </Card>
  );
}
