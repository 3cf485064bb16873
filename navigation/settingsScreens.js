import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { RolesScreen } from '../screens/settings/RolesScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { ThemeScreen } from '../screens/settings/ThemeScreen';

export const settingsScreens = {
  DeleteAccount: DeleteAccountScreen,
  Language: LanguageScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Roles: RolesScreen,
  Support: SupportScreen,
  SyncStatus: SyncStatusScreen,
  Theme: ThemeScreen,
};
