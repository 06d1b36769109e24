import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteContext } from '../../theme/palette';
import { DAY, NIGHT } from '../../theme/tokens';
import { layout } from '../Stacks';
import { Startup, type StartupProps } from './Startup';

/** Everything that surrounds the routes: the palette, gestures, insets, the keyboard and start-up. */
export function AppFrame(props: StartupProps): ReactElement {
  const palette = useColorScheme() === 'dark' ? NIGHT : DAY;
  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.page }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <Startup {...props} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
