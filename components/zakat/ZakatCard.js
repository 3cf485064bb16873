import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatRemainingDays } from './zakatFormat';
import { formatDate, formatHijriDate, formatMoney, joinCaption } from '../../locales/format';
import { selectAccountSettings } from '../../store/accountSettingsSlice';
import { selectZakatProgress } from '../../store/selectors/zakat';
import { spacing } from '../../theme/tokens';
import { getTodayString } from '../../utils/dates';
import { calculatePercent } from '../../utils/money';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { StatStrip } from '../common/StatStrip';
import { Caption, Text } from '../common/Text';

/** The Zakat year on the member's Home, with the entries to the calculator and the statement. */
export function ZakatCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSelector(
    (state) =>
      selectAccountSettings(state).zakatAnniversary && selectZakatProgress(state, getTodayString()),
  );
  const summary = progress
    ? {
        title: formatRemainingDays(progress.remainingDayCount),
        caption: joinCaption(
          formatHijriDate(progress.nextDueDate),
          formatDate(progress.nextDueDate),
        ),
      }
    : { title: t('zakat.year.setDate'), caption: t('zakat.year.setDateCaption') };

  return (
    <Card>
      <View style={styles.summary}>
        <ListRow
          {...summary}
          icon="moon-outline"
          onPress={() => navigation.navigate('ZakatYear')}
        />
      </View>
      {progress && <YearProgress progress={progress} />}
      <ButtonRow>
        <Button
          label={t('zakat.calculator.open')}
          icon="calculator-outline"
          variant="tinted"
          onPress={() => navigation.navigate('ZakatCalculator')}
        />
        <Button
          label={t('statement.title')}
          icon="document-text-outline"
          variant="tinted"
          onPress={() => navigation.navigate('Statement')}
        />
      </ButtonRow>
    </Card>
  );
}

function YearProgress({ progress }) {
  const { t } = useTranslation();
  const { currency, dueMinor, recordedMinor, receivedMinor } = progress;
  const label = t('zakat.year.zakatFor', { date: formatHijriDate(progress.dueDate) });
  return (
    <>
      {progress.dueDate !== progress.nextDueDate && <Text variant="label">{label}</Text>}
      {dueMinor > 0 && (
        <ProgressBar
          label={label}
          color="success"
          percent={calculatePercent(receivedMinor, dueMinor)}
          previewPercent={Math.min(100, calculatePercent(recordedMinor, dueMinor))}
        />
      )}
      <StatStrip
        stats={[
          {
            label: t('wallet.deposit.statuses.received'),
            value: formatMoney(receivedMinor, currency),
          },
          {
            label: t('wallet.deposit.statuses.recorded'),
            value: formatMoney(recordedMinor, currency),
          },
          {
            label: t('zakat.result.due'),
            value: dueMinor === undefined ? '—' : formatMoney(dueMinor, currency),
          },
        ]}
      />
      {progress.otherTotals.map((total) => (
        <Caption key={total.currency} isCentered>
          {t('zakat.year.otherCurrency', {
            amount: formatMoney(total.recordedMinor, total.currency),
          })}
        </Caption>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // ListRow has vertical padding of its own.
  summary: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
