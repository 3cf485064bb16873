import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { ConfirmButton } from '../../components/common/ConfirmSheet';
import { DetailRow } from '../../components/common/DetailRow';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { DonationStatusBadge } from '../../components/give/DonationStatusBadge';
import { ProjectSummaryCard } from '../../components/give/ProjectSummaryCard';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { useRecordOp } from '../../components/sync/useRecordOp';
import { DONATION_STATUS_APPEARANCES } from '../../constants/giving';
import { useDonationPolling } from '../../hooks/useDonationPolling';
import { useRecord } from '../../hooks/useRecord';
import { formatDate, formatMoney } from '../../locales/format';
import { startCheckout } from '../../store/giving';
import { selectIsOnline } from '../../store/syncSlice';
import { getDisplayStatus, getDonationDate, getRaisedMinor } from '../../utils/donation';

/** Route param: `donationId`. */
export function DonationDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const donation = useRecord('donations', route.params.donationId);
  const project = useRecord('projects', donation?.projectId);
  useDonationPolling(donation?.status === 'pending');
  if (!donation) {
    return <MissingRecordScreen title={t('give.donation.title')} />;
  }
  const status = getDisplayStatus(donation);
  const Action = ACTIONS_BY_STATUS[status];
  const formatAmount = (amountMinor) => formatMoney(amountMinor, donation.currency);

  return (
    <Screen title={t('give.donation.title')} footer={Action && <Action donation={donation} />}>
      <Hero>
        <HeroAmount label={t('form.amount')} amount={formatAmount(donation.amountMinor)} />
        <Row gap="sm" isWrapping>
          <DonationStatusBadge donation={donation} />
          <SyncBadge recordId={donation.id} />
        </Row>
      </Hero>
      <Notice
        icon="information-circle-outline"
        tone={DONATION_STATUS_APPEARANCES[status].tone}
        message={t(`give.statusMessages.${status}`)}
      />
      <RowGroup>
        <DetailRow label={t('form.date')} value={formatDate(getDonationDate(donation))} />
        <DetailRow label={t('give.donation.method')} value={t(`give.methods.${donation.method}`)} />
        {donation.refundedMinor > 0 && (
          <DetailRow
            label={t('give.statuses.refunded')}
            value={formatAmount(donation.refundedMinor)}
          />
        )}
        {status === 'partlyRefunded' && (
          <DetailRow
            label={t('give.donation.afterRefund')}
            value={formatAmount(getRaisedMinor(donation))}
          />
        )}
        {donation.note ? <DetailRow label={t('form.note')} value={donation.note} /> : null}
      </RowGroup>
      {project && (
        <ProjectSummaryCard
          project={project}
          onPress={() =>
            navigation.navigate('ProjectDetail', { projectId: project.id }, { pop: true })
          }
        />
      )}
    </Screen>
  );
}

/** Reopens the donation's own checkout session, so that it cannot be paid twice. */
function ResumePaymentButton({ donation: { id, projectId, amountMinor, currency } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  async function resumePayment() {
    const params = await dispatch(
      startCheckout({ clientId: id, projectId, amountMinor, currency }),
    );
    if (navigation.isFocused()) {
      navigation.navigate('CardPayment', params);
    }
  }

  return (
    <Button
      label={t('give.card.resume')}
      icon="card-outline"
      disabledReason={isOnline ? undefined : t('errors.offline')}
      onPress={resumePayment}
    />
  );
}

function VoidDonationButton({ donation }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(donation.id);

  return (
    <ConfirmButton
      label={t('give.donation.void')}
      icon="ban-outline"
      variant="danger"
      title={t('give.donation.voidTitle')}
      message={t('give.donation.voidMessage', {
        amount: formatMoney(donation.amountMinor, donation.currency),
      })}
      onConfirm={() => saveOp('donation.void', t('give.donation.voided'))}
    />
  );
}

const ACTIONS_BY_STATUS = { pending: ResumePaymentButton, recorded: VoidDonationButton };
