import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { formatPhoneNumber } from '../../locales/format';
import { i18n, isolateText } from '../../locales/i18n';
import { Avatar } from '../common/Avatar';
import { Button, ButtonRow } from '../common/Button';
import { IconCaption } from '../common/IconCaption';
import { Column } from '../common/Layout';
import { Summary } from '../common/ListRow';

/** @typedef {import('../../api/schema').components['schemas']['Contact']} Contact */

/** @param {Contact} user */
export function formatContactName(user) {
  return user.isDeleted ? i18n.t('common.deletedUser') : isolateText(user.displayName);
}

/**
 * Other props go to Summary.
 *
 * @param {{user: Contact}} props
 */
export function ContactSummary({ user, ...summaryProps }) {
  return (
    <Summary
      leading={<Avatar name={user.displayName} />}
      title={formatContactName(user)}
      {...summaryProps}
    />
  );
}

function buildMailUrl(email, subject) {
  const address = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}

/**
 * A person's phone number and address, each with a button that opens the phone's own app.
 *
 * @param {{user: Contact, phoneE164?: string, mailSubject?: string}} props
 */
export function ContactActions({ user: { email }, phoneE164, mailSubject }) {
  const { t } = useTranslation();
  const channels = [
    phoneE164 && {
      icon: 'call-outline',
      label: t('admin.contact.call'),
      address: formatPhoneNumber(phoneE164),
      url: `tel:${phoneE164}`,
    },
    email && {
      icon: 'mail-outline',
      label: t('admin.contact.email'),
      address: isolateText(email),
      url: buildMailUrl(email, mailSubject ?? t('common.appName')),
    },
  ].filter(Boolean);

  return (
    channels.length > 0 && (
      <>
        <Column gap="xs">
          {channels.map(({ icon, address }) => (
            <IconCaption key={icon} icon={icon} text={address} />
          ))}
        </Column>
        <ButtonRow>
          {channels.map(({ icon, label, url }) => (
            <Button
              key={icon}
              icon={icon}
              label={label}
              variant="tinted"
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </ButtonRow>
      </>
    )
  );
}
