import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { ThemedContainer } from './ThemedContainer';
import { FirstSyncScreen } from '../screens/onboarding/FirstSyncScreen';
import { LanguagePickerScreen } from '../screens/onboarding/LanguagePickerScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { RolePickerScreen } from '../screens/onboarding/RolePickerScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { WalkthroughScreen } from '../screens/onboarding/WalkthroughScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { selectPreferences } from '../store/preferencesSlice';
import { selectUser } from '../store/selectors/user';
import { selectUserId } from '../store/sessionSlice';

const Stack = createNativeStackNavigator();

const SCREENS_BY_STAGE = {
  walkthrough: { Walkthrough: WalkthroughScreen, Language: LanguageScreen },
  pickers: { LanguagePicker: LanguagePickerScreen, RolePicker: RolePickerScreen },
  signIn: { SignIn: SignInScreen, Language: LanguageScreen, Privacy: PrivacyScreen },
  firstSync: { FirstSync: FirstSyncScreen },
  profile: { ProfileSetup: ProfileSetupScreen },
};

function selectStage(state) {
  const { walkthroughDone, onboardingDone } = selectPreferences(state);
  if (!onboardingDone) {
    return walkthroughDone ? 'pickers' : 'walkthrough';
  }
  if (!selectUserId(state)) {
    return 'signIn';
  }
  return selectUser(state) ? 'profile' : 'firstSync';
}

/** Everything before the tabs. The stage follows from stored state, so it survives a reload. */
export function EntryNavigator() {
  const stage = useSelector(selectStage);
  return (
    <ThemedContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </ThemedContainer>
  );
}
