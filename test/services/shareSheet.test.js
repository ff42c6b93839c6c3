import {fileURLToPath} from 'node:url';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {nativeShare} from '../support/libraryMocks/share';
import {createShareSheet} from '@services/shareSheet';

const sharePdfs = filePaths =>
  createShareSheet().shareFiles({filePaths, mimeType: 'application/pdf'});

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('shares one file as a single item', async () => {
    await sharePdfs(['/cache/Job 1.pdf']);
    const url = 'file:///cache/Job%201.pdf';
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      ...{android: {url}, ios: {urls: [url]}}[platform],
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('shares several files together, under their exact names', async () => {
    const filePaths = [
      '/cache/2025-03-14 – Peña #2?.pdf',
      '/cache/100%25 & 🏠.pdf',
    ];
    await sharePdfs(filePaths);
    const [{urls}] = nativeShare.open.mock.lastCall;
    expect(urls.map(url => fileURLToPath(url))).toEqual(filePaths);
  });

  test('excludes Save Image on iOS and nothing on Android', async () => {
    await createShareSheet().shareFiles({
      filePaths: ['/cache/a.jpg'],
      mimeType: 'image/jpeg',
    });
    const [{excludedActivityTypes}] = nativeShare.open.mock.lastCall;
    expect(excludedActivityTypes).toEqual(
      {ios: ['com.apple.UIKit.activity.SaveToCameraRoll']}[platform],
    );
  });

  test('resolves when the user cancels', async () => {
    nativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});
    await expect(sharePdfs(['/cache/a.pdf'])).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    nativeShare.open.mockRejectedValue(new Error('not_available'));
    await expect(sharePdfs(['/cache/a.pdf'])).rejects.toThrow('not_available');
  });
});
