import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import FatalError from './src/components/common/FatalError';
import ToastHost from './src/components/common/ToastHost';
import DialogHost from './src/components/modals/DialogHost';
import { ServicesContext } from './src/hooks/useServices';
import useStartup from './src/hooks/useStartup';
import AppNavigator from './src/navigation/AppNavigator';
import { colors } from './src/utils/theme';

function App({ services }) {
  const { store, error } = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext.Provider value={services}>
          <StatusBar style="light" />
          {error && <FatalError messageKey="errors.startup" />}
          {store && (
            <ErrorBoundary fallback={<FatalError messageKey="errors.crash" />}>
              <Provider store={store}>
                <DialogHost>
                  <AppNavigator />
                </DialogHost>
                <ToastHost />
              </Provider>
            </ErrorBoundary>
          )}
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

export default App;
