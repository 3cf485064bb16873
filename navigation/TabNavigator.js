import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Icon } from '../components/common/Icon';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { GiveScreen } from '../screens/give/GiveScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProgramsScreen } from '../screens/programs/ProgramsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectHasRole } from '../store/selectors/user';
import { useTheme } from '../theme/useTheme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const MIN_TAB_WEIGHT = 7;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isReviewer = useSelector((state) => selectHasRole(state, 'reviewer'));

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, isReviewer && styles.smallLabel],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Programs"
        component={ProgramsScreen}
        options={buildOptions(t('common.tabs.programs'), 'school')}
      />
      <Tab.Screen
        name="Give"
        component={GiveScreen}
        options={buildOptions(t('common.tabs.give'), 'heart')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={buildOptions(t('common.tabs.activity'), 'receipt')}
      />
      {isReviewer && (
        <Tab.Screen
          name="Admin"
          component={AdminScreen}
          options={buildOptions(t('common.tabs.admin'), 'shield-checkmark')}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

function buildOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    // A longer label gets a wider tab, so that six fit in 320 points.
    tabBarItemStyle: { flex: Math.max(title.length, MIN_TAB_WEIGHT) },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={23}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

const styles = StyleSheet.create({
  label: { marginHorizontal: -3, maxWidth: 80, fontSize: 11, lineHeight: 17, fontWeight: '600' },
  smallLabel: { fontSize: 10 },
});
