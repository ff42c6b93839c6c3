import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {COLORS} from '@constants/theme';
import {getErrorMessageKey} from '@domain/errors';
import Button from '../buttons/Button';
import EmptyState from './EmptyState';

/** A spinner, or the load's `error` with a Retry button. */
export default function LoadingState({error, errorTitle, retryLoad}) {
  const {t} = useTranslation();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={errorTitle}
        text={t(getErrorMessageKey(error))}>
        <Button label={t('common.retry')} onPress={retryLoad} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={COLORS.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({indicator: {flex: 1}});
