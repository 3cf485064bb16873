import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { adminScreens } from './adminScreens';
import { givingScreens } from './givingScreens';
import { memberScreens } from './memberScreens';
import { settingsScreens } from './settingsScreens';
import { TabNavigator } from './TabNavigator';
import { ThemedContainer } from './ThemedContainer';
import { trainingScreens } from './trainingScreens';
import { useServices } from '../hooks/useServices';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  ...memberScreens,
  ...trainingScreens,
  ...givingScreens,
  ...adminScreens,
  ...settingsScreens,
};

const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { ProjectDetail: 'projects/:projectId' },
};

export function MainNavigator() {
  const { linkPrefixes } = useServices();
  return (
    <ThemedContainer
      linking={{ enabled: linkPrefixes.length > 0, prefixes: linkPrefixes, config: LINKING_CONFIG }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </ThemedContainer>
  );
}
