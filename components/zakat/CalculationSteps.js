import { useTranslation } from 'react-i18next';

import { formatPrice, formatPurity, formatWeight, formatZakatRate } from './zakatFormat';
import { ASSET_ICONS, METALS } from '../../constants/zakat';
import { formatMoney } from '../../locales/format';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** @param {{inputs: import('../../utils/zakat').ZakatInputs, result: object}} props */
export function CalculationSteps({ inputs, result }) {
  const { t } = useTranslation();
  const { currency, assetsMinor, scaledPrices, nisabMetal } = inputs;
  const formatValuation = (milligrams, metal) =>
    `${formatWeight(milligrams)} × ${formatPrice(scaledPrices[metal], currency)}`;

  function renderMetalItem(item, index) {
    const { metal, isCounted } = item;
    const pureWeight = `${formatWeight(item.milligrams)} × ${formatPurity(item.scaledPurity, metal)}`;
    const valuation = isCounted
      ? formatValuation(item.pureMilligrams, metal)
      : t('zakat.calculator.isWorn');
    return (
      <ListRow
        key={index}
        icon={METALS[metal].icon}
        tone={METALS[metal].tone}
        title={t(`zakat.metals.${metal}.name`)}
        caption={`${pureWeight}\n${valuation}`}
        value={isCounted && formatMoney(item.valueMinor, currency)}
        badge={!isCounted && <Badge tone="neutral" label={t('zakat.result.notCounted')} />}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {Object.entries(assetsMinor)
          .filter(([, amountMinor]) => amountMinor > 0)
          .map(([asset, amountMinor]) => (
            <ListRow
              key={asset}
              icon={ASSET_ICONS[asset]}
              title={t(`zakat.assets.${asset}`)}
              value={formatMoney(amountMinor, currency)}
            />
          ))}
        {result.metalItems.map(renderMetalItem)}
        {result.deductedMinor > 0 && (
          <ListRow
            icon="receipt-outline"
            tone="danger"
            title={t('zakat.debts')}
            value={formatMoney(result.deductedMinor, currency, '−')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('zakat.result.netWealth')}
          value={formatMoney(result.netMinor, currency)}
        />
        <ListRow
          title={t(`zakat.metals.${nisabMetal}.nisab`)}
          caption={formatValuation(result.nisabMilligrams, nisabMetal)}
          value={formatMoney(result.nisabMinor, currency)}
        />
        {result.dueMinor > 0 && (
          <ListRow
            title={t('zakat.result.due')}
            caption={t('zakat.result.rate', { rate: formatZakatRate() })}
            value={formatMoney(result.dueMinor, currency)}
          />
        )}
      </RowGroup>
    </>
  );
}
