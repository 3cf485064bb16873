import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isolateText } from '../../locales/i18n';
import { selectUser } from '../../store/selectors/user';
import { selectPaymentInstruction } from '../../store/selectors/zakat';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { Caption, Text } from '../common/Text';
import { showSuccessToast } from '../common/Toast';

/** The member's transfer reference, and the charity's bank account for currency. */
export function PaymentInstructions({ currency }) {
  const { t } = useTranslation();
  const { paymentReference } = useSelector(selectUser);
  const instruction = useSelector((state) => selectPaymentInstruction(state, currency));
  const rows = [
    { label: t('zakat.payment.reference'), value: paymentReference, variant: 'section' },
    { label: t('wallet.bank.accountNumber'), value: instruction?.accountNumber },
    { label: t('wallet.bank.holderName'), value: instruction?.holderName },
    { label: t('wallet.bank.bankName'), value: instruction?.bankName },
  ].filter((row) => row.value);

  return (
    <>
      <SectionHeader title={t('zakat.payment.title')} />
      <Caption>
        {instruction ? t('zakat.payment.hint') : t('zakat.payment.noInstruction', { currency })}
      </Caption>
      <RowGroup>
        {rows.map((row) => (
          <CopyRow key={row.label} {...row} />
        ))}
        {instruction?.note ? (
          <Column style={styles.row}>
            <Caption>{t('wallet.deposit.reviewNote')}</Caption>
            <Text selectable>{isolateText(instruction.note)}</Text>
          </Column>
        ) : null}
      </RowGroup>
    </>
  );
}

function CopyRow({ label, value, variant = 'title' }) {
  const { t } = useTranslation();

  async function copyValue() {
    await setStringAsync(value);
    showSuccessToast(t('zakat.payment.copied'));
  }

  return (
    <Row gap="sm" style={styles.row}>
      <Column isFlexible accessible>
        <Caption>{label}</Caption>
        <Text variant={variant}>{isolateText(value)}</Text>
      </Column>
      <IconButton
        label={t('zakat.payment.copy', { label })}
        icon="copy-outline"
        onPress={copyValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
