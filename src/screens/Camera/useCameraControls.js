import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {setCameraState} from '@redux/thunks/captureThunks';

const RESTART_DELAY_MS = 5000;
const MAX_ZOOM = 10;

const INITIAL_STATUS = {
  state: 'stopped',
  hasFlash: false,
  hasTorch: false,
  minZoom: 1,
  maxZoom: 1,
};

const listLightModes = ({hasFlash, hasTorch}) => [
  'off',
  ...(hasFlash ? ['auto', 'on'] : []),
  ...(hasTorch ? ['torch'] : []),
];

/** Holds the camera's status, light and zoom, and remounts it after an error. */
export function useCameraControls(isVisible) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [mountCount, setMountCount] = useState(0);
  const [lightMode, setLightMode] = useState('off');
  const [requestedZoom, setZoom] = useState(1);

  const handleStatusChange = useCallback(
    nextStatus => {
      dispatch(setCameraState(nextStatus.state));
      setStatus(nextStatus);
    },
    [dispatch],
  );
  const restartCamera = useCallback(
    () => setMountCount(count => count + 1),
    [],
  );

  useEffect(() => {
    if (!isVisible || status.state !== 'error') {
      return undefined;
    }
    const timer = setInterval(restartCamera, RESTART_DELAY_MS);
    return () => clearInterval(timer);
  }, [isVisible, status.state, restartCamera]);

  const clampZoom = value =>
    Math.max(status.minZoom, Math.min(value, status.maxZoom, MAX_ZOOM));
  const zoom = clampZoom(requestedZoom);
  const zoomSteps = [status.minZoom, 1, 2, 4].map(clampZoom);
  const lightModes = listLightModes(status);

  return {
    cameraState: status.state,
    mountCount,
    handleStatusChange,
    restartCamera,
    lightMode,
    flashMode: lightMode === 'torch' ? 'off' : lightMode,
    hasLight: lightModes.length > 1,
    cycleLightMode: () =>
      setLightMode(lightModes[lightModes.indexOf(lightMode) + 1] ?? 'off'),
    zoom,
    setZoom,
    cycleZoom: () =>
      setZoom(zoomSteps.find(step => step > zoom) ?? zoomSteps[0]),
  };
}
