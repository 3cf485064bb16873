import { StatusBar } from 'expo-status-bar';
import { useSelector } from 'react-redux';

import { selectTheme } from '../../store/preferencesSlice';
import { ThemeContext } from '../../theme/useTheme';

export function ThemeProvider({ children }) {
  const theme = useSelector(selectTheme);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
