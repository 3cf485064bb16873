import { useTranslation } from 'react-i18next';

import { ContactActions, ContactSummary, formatContactName } from '../../components/admin/Contact';
import { DecisionBar } from '../../components/admin/DecisionBar';
import { buildDepositTarget } from '../../components/admin/deposits/depositTarget';
import { DecisionDetails, DepositStatusBadge } from '../../components/admin/ReviewStatus';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { formatBankAccount, formatCountry, formatDate, formatMoney } from '../../locales/format';

export function DepositReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  /** @type {import('../../api/schema').components['schemas']['AdminDeposit']} */
  const { deposit, user, bankAccount } = route.params;
  const isPending = deposit.status === 'recorded';
  const target = buildDepositTarget({ deposit, user });

  return (
    <Screen
      title={t('wallet.deposit.title')}
      subtitle={formatContactName(user)}
      isRefreshable={false}
      footer={isPending && <DecisionBar entity="deposit" targets={[target]} ownerId={user.id} />}
    >
      <Hero>
        <HeroAmount
          label={t(`activity.deposit.create.${deposit.kind}`)}
          amount={formatMoney(deposit.amountMinor, deposit.currency)}
        />
        {isPending ? (
          <Button
            label={t('accounting.deposits.correct')}
            icon="create-outline"
            variant="hero"
            onPress={() => navigation.navigate('AdminDepositCorrection', { deposit, user })}
          />
        ) : (
          <Row>
            <DepositStatusBadge status={deposit.status} />
          </Row>
        )}
      </Hero>
      <DecisionDetails decidedAt={deposit.reviewedAt} reviewNote={deposit.reviewNote} />
      <RowGroup>
        <DetailRow label={t('accounting.deposits.reference')} value={user.paymentReference} />
        <DetailRow label={t('form.date')} value={formatDate(deposit.date)} />
        {bankAccount && (
          <DetailRow label={t('wallet.bank.account')} value={formatBankAccount(bankAccount)} />
        )}
        {bankAccount && (
          <DetailRow label={t('wallet.bank.holderName')} value={bankAccount.holderName} />
        )}
        {deposit.note ? <DetailRow label={t('form.note')} value={deposit.note} /> : null}
      </RowGroup>
      <Card>
        <ContactSummary user={user} caption={formatCountry(user.country)} />
        <ContactActions user={user} />
      </Card>
    </Screen>
  );
}
