import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { FONT_FILES } from '../assets/fontFiles';
import { paperTheme } from '../constants/libraryThemes';
import { palette } from '../constants/theme';
import { RootNavigator } from '../navigation/RootNavigator';
import { RuntimeContext } from '../store/runtimeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';
import { ToastHost } from './ToastHost';

/** Starts `runtime` and mounts the providers that every screen relies on. */
export const AppRoot = ({ runtime }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary onError={runtime.reportError}>
              {areFontsLoaded || fontError ? (
                <RootNavigator />
              ) : (
                <LaunchScreen />
              )}
              <ToastHost />
            </ErrorBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
