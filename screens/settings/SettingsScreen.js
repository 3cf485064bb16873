import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Caption } from '../../components/common/Text';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../../components/settings/SignOutButton';
import languages from '../../constants/languages.json';
import { formatCountry, formatErrorCode, joinCaption } from '../../locales/format';
import { selectUnsentItemCount } from '../../store/outboxSlice';
import { selectPreferences } from '../../store/preferencesSlice';
import { selectUser } from '../../store/selectors/user';
import { selectSyncErrorCode } from '../../store/syncSlice';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const { theme, language } = useSelector(selectPreferences);
  const unsentCount = useSelector(selectUnsentItemCount);
  const syncErrorCode = useSelector(selectSyncErrorCode);
  const syncWarning =
    unsentCount > 0
      ? t('sync.pendingCount', { count: unsentCount })
      : syncErrorCode && formatErrorCode(syncErrorCode);
  const syncSummary = syncWarning
    ? { icon: 'cloud-offline-outline', tone: 'warning', caption: syncWarning }
    : { icon: 'cloud-done-outline', tone: 'success', caption: t('sync.allSynced') };

  return (
    <Screen title={t('common.tabs.settings')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          caption={joinCaption(formatCountry(user.country), user.currency)}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="people-outline"
          title={t('settings.roles')}
          caption={joinCaption(...user.roles.map((role) => t(`common.roles.${role}`)))}
          onPress={() => navigation.navigate('Roles')}
        />
        {user.roles.includes('member') && (
          <ListRow
            icon="business-outline"
            title={t('wallet.bank.title')}
            onPress={() => navigation.navigate('BankAccounts')}
          />
        )}
      </RowGroup>

      <RowGroup>
        <ListRow
          icon="color-palette-outline"
          title={t('settings.theme')}
          caption={t(`settings.themes.${theme}`)}
          onPress={() => navigation.navigate('Theme')}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          caption={languages[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          {...syncSummary}
          title={t('sync.title')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>

      <SignOutButton />
      <Caption isCentered>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Caption>
    </Screen>
  );
}
