import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPriceDecimalCount } from './calculatorForm';
import { DecimalField } from './DecimalField';
import { formatPrice } from './zakatFormat';
import { METALS } from '../../constants/zakat';
import { listPricedMetals } from '../../utils/zakat';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Asks only for the prices that the calculation uses. */
export function PricesCard() {
  const { t } = useTranslation();
  const values = useWatch();
  const { currency } = values;
  return (
    <Card title={t('zakat.calculator.pricesTitle')}>
      {listPricedMetals(values).map((metal) => (
        <DecimalField
          key={metal}
          name={`prices.${metal}`}
          label={t(`zakat.metals.${metal}.price`)}
          hint={t('zakat.calculator.priceHint')}
          icon={METALS[metal].icon}
          decimalCount={getPriceDecimalCount(currency)}
          formatValue={(scaledPrice) => formatPrice(scaledPrice, currency)}
          suffix={
            <Text variant="label" color="textMuted">
              {currency}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
