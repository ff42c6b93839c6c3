import fs from 'node:fs';
import {basename} from 'node:path';
import {getTemporaryDirectory, nativeFs} from '../support/libraryMocks/fs';
import {
  createAssetResponse,
  nativeImagePicker,
  queuePickerResponse,
} from '../support/libraryMocks/imagePicker';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createFileSystem} from '@services/fileSystem';
import {createImagePicker} from '@services/imagePicker';

const {pickImage} = createImagePicker({fileSystem: createFileSystem()});

const listTemporaryFiles = () => fs.readdirSync(getTemporaryDirectory());
const queueAsset = asset =>
  queuePickerResponse(() => createAssetResponse(asset));

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('asks for one unconverted image, without library permission', async () => {
    await pickImage();
    expect(nativeImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject(
      {
        mediaType: 'photo',
        selectionLimit: 1,
        quality: 1,
        maxWidth: 0,
        maxHeight: 0,
        assetRepresentationMode: 'current',
        includeExtra: false,
      },
    );
  });

  test('resolves to the path of the only copy', async () => {
    queueAsset({content: 'original'});
    const {filePath} = await pickImage();
    expect(fs.readFileSync(filePath, 'utf8')).toBe('original');
    expect(listTemporaryFiles()).toEqual([basename(filePath)]);
  });

  test('keeps an earlier pick and a capture written during the pick', async () => {
    queueAsset({content: 'first'});
    const firstImage = await pickImage();
    const capturePath = `${getTemporaryDirectory()}/VisionCamera_1.jpg`;
    queuePickerResponse(() => {
      fs.writeFileSync(capturePath, 'capture');
      return createAssetResponse({content: 'second'});
    });
    await pickImage();

    expect(fs.existsSync(firstImage.filePath)).toBe(true);
    expect(fs.existsSync(capturePath)).toBe(true);
  });

  test('delivers the image although cleanup fails', async () => {
    nativeFs.unlink.mockResolvedValue(null);
    queueAsset({content: 'original'});
    expect(await pickImage()).toEqual({filePath: expect.any(String)});
  });

  test('resolves to null when cancelled', async () => {
    queuePickerResponse(() => ({didCancel: true}));
    expect(await pickImage()).toBeNull();
  });

  test('a double tap opens one picker', async () => {
    queueAsset({content: 'original'});
    expect(await Promise.all([pickImage(), pickImage()])).toEqual([
      {filePath: expect.any(String)},
      null,
    ]);
    expect(nativeImagePicker.launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{errorCode: 'others'}, 'others'],
    [
      {errorCode: 'others', errorMessage: 'Unsupported file type'},
      'Unsupported',
    ],
    [
      {assets: [{uri: 'file:///missing/a.jpg', width: 0, height: 0}]},
      'no image',
    ],
  ])('rejects the response %j', async (response, expectedMessage) => {
    queuePickerResponse(() => response);
    await expect(pickImage()).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['an empty', {content: ''}],
    ['an undecodable', {content: 'text', width: -1, height: -1}],
  ])('rejects %s file and leaves no copy', async (description, asset) => {
    queueAsset(asset);
    await expect(pickImage()).rejects.toThrow('no image');
    expect(listTemporaryFiles()).toEqual([]);
  });
});
