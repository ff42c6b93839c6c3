import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {COLORS} from '@constants/theme';
import {useAction} from '@hooks/useAction';
import {useServices} from '@providers/ServicesProvider';
import {selectCurrentJobId} from '@redux/selectors';
import {openJob} from '@redux/thunks/jobThunks';
import BottomBar from './BottomBar';
import CameraLabelSheet from './CameraLabelSheet';
import CameraNotices from './CameraNotices';
import CameraPermissionExplainer from './CameraPermissionExplainer';
import CaptureOptions from './CaptureOptions';
import TopBar from './TopBar';
import {useCameraControls} from './useCameraControls';
import {useCameraSession} from './useCameraSession';
import ViewfinderOverlay from './ViewfinderOverlay';

export default function CameraScreen() {
  const {CameraPreview} = useServices().camera;
  const runAction = useAction();
  const labelSheetRef = useRef(null);
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  const isFocused = useIsFocused();
  const jobId = useSelector(selectCurrentJobId);
  const appState = useSelector(state => state.device.appState);
  const permission = useSelector(state => state.device.cameraPermission);
  const isVisible =
    isFocused && appState !== 'background' && permission === 'granted';
  // A pending capture keeps the sensor running after the user has left.
  const isActive = useSelector(state => isVisible || state.camera.isBusy);

  const controls = useCameraControls(isVisible);
  const pressShutter = useCameraSession({
    isVisible,
    areKeysEnabled: isVisible && appState === 'active' && !isLabelSheetOpen,
    flashMode: controls.flashMode,
  });

  useEffect(() => {
    if (jobId) {
      runAction(openJob(jobId));
    }
  }, [runAction, jobId]);

  if (permission === 'denied') {
    return <CameraPermissionExplainer />;
  }
  return (
    <View role="main" style={styles.screen}>
      {permission === 'granted' && (
        <CameraPreview
          key={controls.mountCount}
          isActive={isActive}
          zoom={controls.zoom}
          isTorchOn={controls.lightMode === 'torch'}
          onStatusChange={controls.handleStatusChange}
          style={StyleSheet.absoluteFill}
        />
      )}
      <TopBar />
      <CameraNotices
        cameraState={controls.cameraState}
        onRestartCamera={controls.restartCamera}
      />
      <ViewfinderOverlay zoom={controls.zoom} onZoom={controls.setZoom} />
      <BottomBar onShutter={pressShutter}>
        <CaptureOptions
          controls={controls}
          onEditLabel={() => labelSheetRef.current.open()}
        />
      </BottomBar>
      <CameraLabelSheet
        ref={labelSheetRef}
        onOpenChange={setIsLabelSheetOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.imageBackground},
});
