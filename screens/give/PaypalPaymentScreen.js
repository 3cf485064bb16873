import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { InAppBrowser } from '../../components/give/InAppBrowser';
import { Screen } from '../../components/screen/Screen';
import { DONATION_METHOD_ICONS } from '../../constants/giving';

/** Route params: `projectId` and `paypalUrl`. PayPal reports no result, so the donor is asked for it. */
export function PaypalPaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, paypalUrl } = route.params;
  const [isBrowserOpen, setIsBrowserOpen] = useState(true);
  const closeBrowser = () => setIsBrowserOpen(false);

  if (isBrowserOpen) {
    return (
      <InAppBrowser
        title={t('give.methods.paypal')}
        url={paypalUrl}
        footer={<Button label={t('common.done')} variant="tinted" onPress={closeBrowser} />}
        onClose={closeBrowser}
      />
    );
  }

  const footer = (
    <>
      <Button
        label={t('give.paypal.record')}
        onPress={() =>
          navigation.replace('RecordDonation', { prefill: { projectId, method: 'paypal' } })
        }
      />
      <Button label={t('give.paypal.decline')} variant="text" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t('give.methods.paypal')} isRefreshable={false} footer={footer}>
      <EmptyState
        icon={DONATION_METHOD_ICONS.paypal}
        title={t('give.paypal.question')}
        message={t('give.paypal.message')}
      />
    </Screen>
  );
}
