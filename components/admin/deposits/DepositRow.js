import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildDepositTarget } from './depositTarget';
import { formatMoney, formatShortDate, joinCaption } from '../../../locales/format';
import { sizes, spacing } from '../../../theme/tokens';
import { Column, Row } from '../../common/Layout';
import { ListRow, SelectionMark } from '../../common/ListRow';
import { Caption } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { formatContactName } from '../Contact';
import { DepositStatusBadge } from '../ReviewStatus';

/** @param {{item: import('./depositTarget').AdminDeposit, isSelected: boolean}} props */
export function DepositRow({ item, isSelected, onToggle, onPress }) {
  const { t } = useTranslation();
  const { deposit, user } = item;
  const isPending = deposit.status === 'recorded';
  return (
    <Row style={styles.row}>
      {isPending && (
        <Touchable
          accessibilityRole="checkbox"
          role="checkbox"
          aria-label={buildDepositTarget(item).label}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      )}
      <Column isFlexible>
        <ListRow
          title={formatContactName(user)}
          caption={joinCaption(user.paymentReference, formatShortDate(deposit.date))}
          value={formatMoney(deposit.amountMinor, deposit.currency)}
          badge={
            isPending ? (
              <Caption>{t(`wallet.kinds.${deposit.kind}`)}</Caption>
            ) : (
              <DepositStatusBadge status={deposit.status} />
            )
          }
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  checkbox: {
    width: sizes.touchTarget,
    marginStart: -spacing.md,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
