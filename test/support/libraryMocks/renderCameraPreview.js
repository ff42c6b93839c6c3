import {act, renderAsync} from '@testing-library/react-native';

/** Runs `action`, then the renders and promises that follow from it. */
export const runAndFlush = action => act(async () => action());

/** Mounts a camera service's preview and waits until its session settles. */
export async function renderCameraPreview({CameraPreview}, initialProps) {
  const onStatusChange = jest.fn();
  const createElement = props => (
    <CameraPreview
      isActive
      zoom={1}
      isTorchOn={false}
      onStatusChange={status => onStatusChange(status)}
      {...initialProps}
      {...props}
    />
  );
  const view = await renderAsync(createElement());
  return {
    onStatusChange,
    getStatus: () => onStatusChange.mock.lastCall[0],
    setProps: props => view.rerenderAsync(createElement(props)),
    unmount: view.unmountAsync,
  };
}
