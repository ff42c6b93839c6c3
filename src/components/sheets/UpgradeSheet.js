import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {COLORS, SPACING} from '@constants/theme';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {toastShown} from '@redux/slices/feedbackSlice';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Button from '../buttons/Button';
import BottomSheet from './BottomSheet';
import PurchaseControls from './PurchaseControls';

const FEATURES = ['jobs', 'exports', 'themes', 'branding'];

/** `ref.open({limit, onCloseActiveJob})` names the Free limit that was reached, if any. */
export default function UpgradeSheet({ref}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const sheetRef = useRef(null);
  const [request, setRequest] = useState(null);
  const isPro = useSelector(state => state.settings.isPro);

  useImperativeHandle(ref, () => ({
    open(nextRequest = {}) {
      setRequest(nextRequest);
      sheetRef.current.open();
    },
  }));

  // Follows isPro rather than buy(), so that a late purchase closes the sheet too.
  useEffect(() => {
    if (isPro && request) {
      sheetRef.current.close();
      dispatch(
        toastShown({tone: 'success', messageKey: 'upgrade.results.owned'}),
      );
    }
  }, [dispatch, isPro, request]);

  const [closeActiveJob] = useExclusiveTask(async () => {
    await sheetRef.current.close();
    request.onCloseActiveJob();
  });

  return (
    <BottomSheet
      ref={sheetRef}
      testID="upgrade-sheet"
      title={t('upgrade.title')}
      onClosed={() => setRequest(null)}>
      {request?.limit && (
        <AppText color={COLORS.secondaryText}>
          {t(`upgrade.limits.${request.limit}`)}
        </AppText>
      )}
      {request?.onCloseActiveJob && (
        <Button
          testID="close-active-job-button"
          variant="outlined"
          label={t('upgrade.closeActiveJob')}
          onPress={closeActiveJob}
        />
      )}
      {FEATURES.map(feature => (
        <View key={feature} style={styles.feature}>
          <Icon name="check-circle" size="small" color={COLORS.green} />
          <AppText variant="label">{t(`upgrade.features.${feature}`)}</AppText>
        </View>
      ))}
      <PurchaseControls />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  feature: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
