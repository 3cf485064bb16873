import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DONATION_METHOD_ICONS } from '../../constants/giving';
import { selectIsOnline } from '../../store/syncSlice';
import { Button, ButtonRow } from '../common/Button';
import { Caption } from '../common/Text';

/** @param {import('./PublicProjectCard').ProjectProps} props */
export function PaymentButtons({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { id: projectId, paypalUrl } = project;
  return (
    <>
      <ButtonRow>
        {paypalUrl ? (
          <Button
            label={t('give.methods.paypal')}
            icon={DONATION_METHOD_ICONS.paypal}
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('PaypalPayment', { projectId, paypalUrl })}
          />
        ) : null}
        <Button
          label={t('give.card.pay')}
          icon={DONATION_METHOD_ICONS.card}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CardAmount', { projectId })}
        />
      </ButtonRow>
      {!isOnline && <Caption isCentered>{t('errors.offline')}</Caption>}
    </>
  );
}
