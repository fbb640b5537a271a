import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/OverlayProvider';
import { colors } from './constants/theme';
import { ServicesContext } from './hooks/useServices';
import { SessionManagerContext } from './hooks/useSession';
import { createI18n } from './i18n';
import { loadLanguage } from './i18n/language';
import { SessionRouter } from './navigation/SessionRouter';
import { createSessionManager } from './session/createSessionManager';

/** The app. `services` holds every device and network adapter; `children` render above it. */
export function App({ services, children }) {
  const [sessionManager] = useState(() => createSessionManager(services));
  const [i18n, setI18n] = useState(null);

  useEffect(() => {
    loadLanguage(services).then((language) => setI18n(createI18n(language)));
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      {i18n && (
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <SessionManagerContext value={sessionManager}>
                <ErrorBoundary onError={services.crashReporter.captureError}>
                  <OverlayProvider>
                    <SessionRouter />
                    {children}
                  </OverlayProvider>
                </ErrorBoundary>
              </SessionManagerContext>
            </ServicesContext>
          </I18nextProvider>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
