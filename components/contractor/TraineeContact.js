import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { formatPhoneNumber } from '../../locales/format';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Summary } from '../common/ListRow';

export function TraineeContact({ phoneE164 }) {
  const { t } = useTranslation();
  return (
    <Summary
      title={formatPhoneNumber(phoneE164)}
      caption={t('form.phone')}
      trailing={
        <Row gap="xs">
          <IconButton
            label={t('contractor.enrollments.call')}
            icon="call-outline"
            onPress={() => Linking.openURL(`tel:${phoneE164}`)}
          />
          <IconButton
            label={t('contractor.enrollments.whatsApp')}
            icon="logo-whatsapp"
            tone="success"
            onPress={() => Linking.openURL(`https://wa.me/${phoneE164.replace('+', '')}`)}
          />
        </Row>
      }
    />
  );
}
