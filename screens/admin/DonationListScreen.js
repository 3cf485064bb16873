import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { ContactSummary, formatContactName } from '../../components/admin/Contact';
import { useAdminList } from '../../components/admin/useAdminList';
import { useAdminOps } from '../../components/admin/useAdminOps';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconCaption } from '../../components/common/IconCaption';
import { Column, Row } from '../../components/common/Layout';
import { showSuccessToast } from '../../components/common/Toast';
import { DonationStatusBadge } from '../../components/give/DonationStatusBadge';
import { formatMoney, formatShortDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';

/** @typedef {{item: import('../../api/schema').components['schemas']['AdminDonation']}} ItemProps */

export function DonationListScreen() {
  const { t } = useTranslation();
  const list = useAdminList('donations');
  const [itemToVoid, setItemToVoid] = useState(null);

  return (
    <>
      <AdminListScreen
        title={t('accounting.donations.title')}
        list={list}
        getItemKey={(item) => item.donation.id}
        renderItem={(item) => <DonationCard item={item} onVoid={() => setItemToVoid(item)} />}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title={t('accounting.donations.emptyTitle')}
            message={t('accounting.donations.emptyMessage')}
            actionLabel={t('common.refresh')}
            onAction={list.refresh}
          />
        }
      />
      {itemToVoid && <VoidSheet item={itemToVoid} onClose={() => setItemToVoid(null)} />}
    </>
  );
}

/** @param {ItemProps} props */
function DonationCard({ item: { donation, projectTitle, user }, onVoid }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ContactSummary
        user={user}
        caption={joinCaption(t(`give.methods.${donation.method}`), formatShortDate(donation.date))}
        value={formatMoney(donation.amountMinor, donation.currency)}
      />
      <Row isSpread>
        <Column gap="xs" style={styles.captions}>
          <IconCaption icon="heart-outline" text={isolateText(projectTitle)} />
          {donation.note ? (
            <IconCaption icon="create-outline" text={isolateText(donation.note)} />
          ) : null}
        </Column>
        {donation.status === 'recorded' ? (
          <Button
            label={t('accounting.donations.void')}
            icon="close-circle-outline"
            variant="secondary"
            onPress={onVoid}
          />
        ) : (
          <DonationStatusBadge donation={donation} />
        )}
      </Row>
    </Card>
  );
}

/** @param {ItemProps} props */
function VoidSheet({ item: { donation, projectTitle, user }, onClose }) {
  const { t } = useTranslation();
  const { sendOp } = useAdminOps();
  const amount = formatMoney(donation.amountMinor, donation.currency);

  async function voidDonation() {
    await sendOp('donation.void', { id: donation.id });
    showSuccessToast(t('accounting.donations.voided'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={joinCaption(formatContactName(user), amount)}
      message={t('accounting.donations.voidMessage', { amount, project: projectTitle })}
      confirmLabel={t('accounting.donations.void')}
      cancelLabel={t('common.goBack')}
      onConfirm={voidDonation}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  captions: { maxWidth: '100%' },
});
