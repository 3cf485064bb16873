import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InAppBrowser } from '../../components/give/InAppBrowser';
import { PaymentResult } from '../../components/give/PaymentResult';
import { useRecord } from '../../hooks/useRecord';

/** Route params: the result of `startCheckout`. */
export function CardPaymentScreen({ route }) {
  const { t } = useTranslation();
  const { request, checkout } = route.params;
  const syncedDonation = useRecord('donations', checkout.donationId);
  const [browserState, setBrowserState] = useState('open');

  /** A return page only closes the browser. The donation's status always comes from a sync. */
  function handleNavigation(url) {
    const { pathname } = new URL(url);
    if (pathname.endsWith('/checkout/success')) {
      setBrowserState('submitted');
    } else if (pathname.endsWith('/checkout/cancel')) {
      setBrowserState('closed');
    }
  }

  return browserState === 'open' ? (
    <InAppBrowser
      title={t('give.card.pay')}
      url={checkout.url}
      onNavigate={handleNavigation}
      onClose={() => setBrowserState('closed')}
    />
  ) : (
    <PaymentResult
      donation={syncedDonation ?? { ...request, status: 'pending' }}
      isSubmitted={browserState === 'submitted'}
      onResume={() => setBrowserState('open')}
    />
  );
}
