import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StorageBanner } from './components/storage/StorageBanner';
import { ToastProvider } from './components/Toast';
import { DARK_COLORS } from './constants/colors';
import { useDayRefresh } from './hooks/useDayRefresh';
import { useReminderSync } from './hooks/useReminderSync';
import { ServicesContext } from './hooks/useServices';
import { ColorsContext, createThemedStyles, useSystemColors } from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { openAppStore } from './storage/openAppStore';
import type { AppStore } from './store/createAppStore';
import { wizardClosed } from './store/wizard/wizardSlice';

/** Renders nothing, so that its state changes do not re-render the screens. */
function BackgroundTasks() {
  useDayRefresh();
  useReminderSync();
  return null;
}

/** Shows the screen background, which continues the launch screen, until the store has loaded. */
function AppContent({ services }: { services: Services }) {
  const styles = useStyles();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    openAppStore(services).then(setStore);
  }, [services]);

  return (
    <View style={styles.background}>
      {store && (
        <StoreProvider store={store}>
          <ErrorBoundary onRetry={() => store.dispatch(wizardClosed())}>
            <StorageBanner />
            {/* A second provider measures the insets that remain below the banner. */}
            <SafeAreaProvider>
              <ToastProvider>
                <BackgroundTasks />
                <RootNavigator />
              </ToastProvider>
            </SafeAreaProvider>
          </ErrorBoundary>
        </StoreProvider>
      )}
    </View>
  );
}

export function App({ services }: { services: Services }) {
  const colors = useSystemColors();
  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle={colors === DARK_COLORS ? 'light-content' : 'dark-content'} />
            <AppContent services={services} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </ColorsContext>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { flex: 1, backgroundColor: colors.screenBackground },
}));
