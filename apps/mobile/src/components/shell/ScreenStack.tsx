import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useHousekeeping } from '../../features/runtime/useHousekeeping';
import { usePalette } from '../../theme/palette';
import { ToastHost } from '../ToastHost';

export function ScreenStack(): ReactElement {
  useHousekeeping();
  const { dark, page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [dark, page]);
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }} />
      <ToastHost />
    </ThemeProvider>
  );
}
