import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogProvider } from './components/ConfirmDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { FormatterProvider } from './i18n/FormatterProvider';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { StoreProvider } from './store/StoreProvider';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StoreProvider>
              <ThemeProvider>
                <ErrorBoundary onError={() => services.splash.hide()}>
                  <ToastProvider>
                    <FormatterProvider>
                      <ConfirmDialogProvider>
                        <RootNavigator />
                      </ConfirmDialogProvider>
                    </FormatterProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
