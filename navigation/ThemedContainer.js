import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDirection } from '../locales/i18n';
import { useTheme } from '../theme/useTheme';

/** A NavigationContainer in the app's theme and text direction. */
export function ThemedContainer(props) {
  const { i18n } = useTranslation();
  const { colors, mode } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [colors, mode],
  );
  return <NavigationContainer theme={theme} direction={getDirection(i18n.language)} {...props} />;
}
