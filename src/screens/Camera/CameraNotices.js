import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Notice from '@components/feedback/Notice';
import {COLORS, SPACING} from '@constants/theme';
import {isClockBehind} from '@domain/photo';
import {useAction} from '@hooks/useAction';
import {selectCurrentPhotos} from '@redux/selectors';
import {cameraChanged} from '@redux/slices/cameraSlice';
import {retryUnsavedCaptures} from '@redux/thunks/captureThunks';
import {openSystemSettings} from '@redux/thunks/permissionThunks';
import NewVisitBanner from './NewVisitBanner';

function getLocationMessageKey({isLocationOff, locationPermission}) {
  if (isLocationOff && locationPermission !== 'denied') {
    // iOS has no link to its location switch, so the text names the way there.
    return Platform.OS === 'ios'
      ? 'camera.locationOffIos'
      : 'camera.locationOff';
  }
  return locationPermission === 'approximate' ? 'camera.approximate' : null;
}

/** Conditions that last. They scroll between the bars and never cover the shutter. */
function CameraNotices({cameraState, onRestartCamera}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const device = useSelector(state => state.device);
  const unsavedCount = useSelector(state => state.camera.unsavedCount);
  const lostCount = useSelector(state => state.camera.lostCount);
  const isClockWrong = useSelector(state =>
    isClockBehind(state.camera.liveCapture, selectCurrentPhotos(state)),
  );
  const locationMessageKey = getLocationMessageKey(device);

  const renderRetry = onPress => (
    <Button variant="plain" label={t('common.retry')} onPress={onPress} />
  );

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {unsavedCount > 0 && (
        <Notice
          testID="unsaved-notice"
          tone="error"
          text={t('camera.unsaved', {count: unsavedCount})}
          action={renderRetry(() => runAction(retryUnsavedCaptures()))}
        />
      )}
      {lostCount > 0 && (
        <Notice
          tone="error"
          text={t('camera.lost', {count: lostCount})}
          action={
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              onPress={() => runAction(cameraChanged({lostCount: 0}))}
            />
          }
        />
      )}
      {cameraState === 'interrupted' && (
        <Notice tone="warning" text={t('camera.interrupted')} />
      )}
      {cameraState === 'error' && (
        <Notice
          tone="error"
          text={t('camera.error')}
          action={renderRetry(onRestartCamera)}
        />
      )}
      <NewVisitBanner />
      {locationMessageKey && (
        <Notice
          tone="warning"
          text={t(locationMessageKey)}
          action={
            <IconButton
              icon="open-in-new"
              color={COLORS.accent}
              label={t('common.openSettings')}
              onPress={() => runAction(openSystemSettings())}
            />
          }
        />
      )}
      {isClockWrong && <Notice tone="warning" text={t('camera.clockBehind')} />}
      {device.isDiskSpaceLow && (
        <Notice tone="warning" text={t('camera.lowDiskSpace')} />
      )}
    </ScrollView>
  );
}

export default memo(CameraNotices);

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
