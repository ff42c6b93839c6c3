import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import LoadingState from '@components/feedback/LoadingState';
import ToastHost from '@components/feedback/ToastHost';
import {COLORS} from '@constants/theme';
import {useOpenedStore} from '@hooks/useOpenedStore';
import RootNavigator from '@navigation/RootNavigator';
import ServicesProvider from '@providers/ServicesProvider';
import {reportCrash} from '@redux/thunks/crashThunks';
import {createI18n} from '@translations/createI18n';

/** `services` holds every device capability; docs/services.md is its contract. */
export default function App({services}) {
  const [i18n] = useState(() => createI18n(services.locale.getLanguageCodes()));
  const {store, error, retryLoad} = useOpenedStore(services, i18n.t);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          {store ? (
            <ServicesProvider services={services}>
              <StoreProvider store={store}>
                <ErrorBoundary
                  onError={cause => store.dispatch(reportCrash(cause, false))}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </StoreProvider>
            </ServicesProvider>
          ) : (
            <LoadingState
              error={error}
              errorTitle={i18n.t('failure.startTitle')}
              retryLoad={retryLoad}
            />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: COLORS.background},
});
