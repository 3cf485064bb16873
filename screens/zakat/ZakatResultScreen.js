import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Caption } from '../../components/common/Text';
import { Screen } from '../../components/screen/Screen';
import { CalculationSteps } from '../../components/zakat/CalculationSteps';
import { formatDate, formatMoney } from '../../locales/format';
import { selectZakatProgress } from '../../store/selectors/zakat';
import { getTodayString } from '../../utils/dates';
import { getMaxAmountMinor } from '../../utils/money';
import { calculateZakat } from '../../utils/zakat';

/** Route params: `inputs`, the ZakatInputs of the calculator. */
export function ZakatResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { inputs } = route.params;
  const { currency } = inputs;
  const result = calculateZakat(inputs);
  const progress = useSelector((state) => selectZakatProgress(state, getTodayString()));
  const recordedMinor = progress.currency === currency ? progress.recordedMinor : 0;
  const remainingMinor = Math.max(0, result.dueMinor - recordedMinor);
  const isDue = result.dueMinor > 0;

  return (
    <Screen
      title={t('zakat.title')}
      isRefreshable={false}
      footer={
        <ResultAction navigation={navigation} remainingMinor={remainingMinor} currency={currency} />
      }
    >
      <Hero>
        <HeroAmount label={t('zakat.result.due')} amount={formatMoney(result.dueMinor, currency)} />
        <Row>
          <Badge
            tone={isDue ? 'accent' : 'hero'}
            icon="scale-outline"
            label={isDue ? t('zakat.result.reachesNisab') : t('zakat.result.belowNisab')}
          />
        </Row>
      </Hero>
      {isDue && recordedMinor > 0 && (
        <RowGroup>
          <ListRow
            title={t('zakat.result.alreadyRecorded')}
            caption={t('programs.dateRange', {
              start: formatDate(progress.startDate),
              end: formatDate(progress.endDate),
            })}
            value={formatMoney(recordedMinor, currency)}
          />
          <ListRow
            title={t('zakat.result.remaining')}
            value={formatMoney(remainingMinor, currency)}
          />
        </RowGroup>
      )}
      <SectionHeader title={t('zakat.result.stepsTitle')} />
      <CalculationSteps inputs={inputs} result={result} />
      <Notice message={t('zakat.disclaimer')} />
    </Screen>
  );
}

function ResultAction({ navigation, remainingMinor, currency }) {
  const { t } = useTranslation();
  if (remainingMinor === 0) {
    return <Button label={t('common.done')} onPress={() => navigation.popTo('Tabs')} />;
  }
  const amountMinor = Math.min(remainingMinor, getMaxAmountMinor(currency));
  const amount = formatMoney(amountMinor, currency);
  const prefill = { kind: 'zakat', amountMinor, currency };
  return (
    <>
      {amountMinor < remainingMinor && (
        <Caption isCentered>{t('zakat.result.aboveDepositLimit', { amount })}</Caption>
      )}
      <Button
        label={t('wallet.recordDeposit')}
        icon="add"
        onPress={() => navigation.navigate('RecordDeposit', { prefill })}
      />
    </>
  );
}
