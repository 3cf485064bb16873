import { useTranslation } from 'react-i18next';

import { DEPOSIT_KIND_ICONS } from '../../constants/deposits';
import { formatMoney } from '../../locales/format';
import { IconCaption } from '../common/IconCaption';
import { Row } from '../common/Layout';

/** @param {{totals: import('../../api/schema').components['schemas']['KindTotals']}} props */
export function DepositKindTotals({ totals, currency, color }) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" isWrapping>
      <IconCaption
        icon={DEPOSIT_KIND_ICONS.zakat}
        color={color}
        text={t('wallet.zakatTotal', { amount: formatMoney(totals.zakatMinor, currency) })}
      />
      <IconCaption
        icon={DEPOSIT_KIND_ICONS.sadaqah}
        color={color}
        text={t('wallet.sadaqahTotal', { amount: formatMoney(totals.sadaqahMinor, currency) })}
      />
    </Row>
  );
}
