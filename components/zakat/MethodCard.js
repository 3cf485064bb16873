import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WealthField } from './WealthField';
import { formatWeight } from './zakatFormat';
import { METALS, NISAB_MILLIGRAMS } from '../../constants/zakat';
import { Card } from '../common/Card';
import { Caption } from '../common/Text';
import { CheckboxField } from '../form/CheckboxField';
import { OptionField } from '../form/OptionField';
import { SelectField } from '../form/SelectField';

/** The points on which scholars differ. */
export function MethodCard() {
  const { t } = useTranslation();
  const { currency, nisabStandard, deductsDebts } = useWatch();

  const metalOptions = Object.entries(METALS).map(([metal, { icon }]) => ({
    value: metal,
    icon,
    label: t(`zakat.metals.${metal}.nisab`),
    caption: formatWeight(NISAB_MILLIGRAMS[nisabStandard][metal]),
  }));
  const standardOptions = Object.entries(NISAB_MILLIGRAMS).map(([standard, { gold, silver }]) => ({
    value: standard,
    label: `${formatWeight(gold)} / ${formatWeight(silver)}`,
  }));

  return (
    <Card title={t('zakat.calculator.methodTitle')}>
      <Caption>{t('zakat.calculator.nisabHint')}</Caption>
      <OptionField name="nisabMetal" options={metalOptions} isCompact />
      <SelectField
        name="nisabStandard"
        label={t('zakat.calculator.nisabWeights')}
        icon="scale-outline"
        options={standardOptions}
      />
      <CheckboxField name="countsWornJewellery" label={t('zakat.calculator.countsWornJewellery')} />
      <CheckboxField name="deductsDebts" label={t('zakat.calculator.deductsDebts')} />
      {deductsDebts && (
        <WealthField
          name="debts"
          label={t('zakat.debts')}
          icon="receipt-outline"
          currency={currency}
        />
      )}
    </Card>
  );
}
