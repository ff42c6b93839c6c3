import {getTemporaryDirectory} from '../support/libraryMocks/fs';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {nativeViewShot} from '../support/libraryMocks/viewShot';
import {createViewCapture} from '@services/viewCapture';

// The test renderer has no native views, so the ref holds a view tag.
const VIEW_REF = {current: 42};

const {captureView} = createViewCapture();

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('resolves to the path of a JPEG, without a scheme', async () => {
    expect(await captureView(VIEW_REF)).toEqual({
      filePath: `${getTemporaryDirectory()}/snapshot 42.jpg`,
    });
  });

  test('sends no size, whose unit differs between the platforms', async () => {
    await captureView(VIEW_REF);
    const [, options] = nativeViewShot.captureRef.mock.lastCall;
    expect(options).toMatchObject({
      result: 'tmpfile',
      useRenderInContext: true,
    });
    expect(options).not.toHaveProperty('width');
    expect(options).not.toHaveProperty('height');
  });

  test('rejects for an unmounted view', async () => {
    await expect(captureView({current: null})).rejects.toThrow();
    expect(nativeViewShot.captureRef).not.toHaveBeenCalled();
  });

  test('rejects when the snapshot fails', async () => {
    nativeViewShot.captureRef.mockRejectedValue(
      new Error('Failed to snapshot'),
    );
    await expect(captureView(VIEW_REF)).rejects.toThrow('Failed to snapshot');
  });
});
