import {expect, test} from './support/fixtures';
import {
  dragHorizontally,
  expectStored,
  getControl,
  setCameraLabel,
  tapButton,
  tapControls,
} from './support/screens';

const toRecords = labels => labels.map(label => ({label}));

test.beforeEach(({app}) => app.open());

test('"Ki" suggests "Kitchen sink", and one tap applies it', async ({
  app,
  page,
}) => {
  await setCameraLabel(page, 'Kitchen sink');
  await expect(page.getByTestId('live-stamp')).toContainText('Kitchen sink');
  await app.capturePhotos();
  await tapControls(page, 'clear-camera-label-button');
  await app.capturePhotos();
  await tapControls(page, 'last-photo-thumbnail');
  await page.getByTestId('label-input').pressSequentially('Ki');
  await expectStored(app, 'photos').toMatchObject(
    toRecords(['Kitchen sink', 'Ki']),
  );
  await expect(page.getByTestId('label-suggestion')).toHaveText([
    'Kitchen sink',
  ]);
  await tapControls(page, 'label-suggestion');
  await expectStored(app, 'photos').toMatchObject(
    toRecords(['Kitchen sink', 'Kitchen sink']),
  );
  await tapControls(page, 'undo-label-button');
  await expectStored(app, 'photos').toMatchObject(
    toRecords(['Kitchen sink', '']),
  );
});

test('suggestions are ordered by when a label was applied, also after a restart', async ({
  app,
  page,
}) => {
  await app.capturePhotos(4);
  await tapControls(page, 'last-photo-thumbnail');
  for (const label of ['Hall', 'Bath', 'Attic']) {
    await tapControls(page, 'previous-photo-button');
    await page.getByTestId('label-input').fill(label);
  }
  await expectStored(app, 'photos').toMatchObject(
    toRecords(['Attic', 'Bath', 'Hall', '']),
  );
  await app.restart();
  await setCameraLabel(page, 'Roof');
  await tapControls(page, 'camera-label-chip');
  await expect(page.getByTestId('label-suggestion')).toHaveText([
    'Attic',
    'Bath',
    'Hall',
  ]);
});

test('several photos are labelled, cleared and restored in one step each', async ({
  app,
  page,
}) => {
  const thumbnails = page.getByTestId('photo-thumbnail');
  await setCameraLabel(page, 'Hall');
  await app.capturePhotos(4);
  await tapControls(page, 'current-job-button', 'select-button');
  await thumbnails.nth(1).click();
  await thumbnails.nth(3).click({delay: 900});
  await tapControls(page, 'set-label-button');
  await page.getByTestId('label-input').fill('Bath');
  await tapControls(page, 'apply-label-button');
  const expectedRecords = toRecords(['Hall', 'Bath', 'Bath', 'Bath']);
  await expectStored(app, 'photos').toMatchObject(expectedRecords);
  await expect(thumbnails.nth(2)).toHaveAccessibleName('Photo 3, Bath');

  await tapControls(
    page,
    'select-button',
    'select-all-button',
    'clear-label-button',
  );
  await expectStored(app, 'photos').toMatchObject(toRecords(['', '', '', '']));
  await tapButton(page, 'Undo');
  await expectStored(app, 'photos').toMatchObject(expectedRecords);
});

test('swipes, the unlabelled jump and deletes move through the job', async ({
  app,
  page,
}) => {
  const title = page.getByRole('heading', {level: 1});
  await app.capturePhotos();
  await setCameraLabel(page, 'Hall');
  await app.capturePhotos(2);
  await tapControls(page, 'last-photo-thumbnail', 'next-unlabelled-button');
  await expect(title).toHaveText('Photo 1 of 3');
  await dragHorizontally(page.getByTestId('photo-pager'), -160);
  for (const expectedTitle of [
    'Photo 2 of 3',
    'Photo 2 of 2',
    'Photo 1 of 1',
  ]) {
    await expect(title).toHaveText([expectedTitle]);
    await tapControls(page, 'delete-photo-button', 'confirm-delete-button');
  }
  await expect(getControl(page, 'shutter-button')).toBeVisible();
  await expectStored(app, 'photos').toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});

test('a pinch enlarges the photo with its stamp, and a drag then pans it', async ({
  app,
  page,
}) => {
  await app.capturePhotos(2);
  await tapControls(page, 'last-photo-thumbnail');
  const getStampWidth = async () =>
    (await page.getByTestId('photo-stamp').boundingBox()).width;
  const initialWidth = await getStampWidth();
  const client = await page.context().newCDPSession(page);
  for (let spread = 20; spread <= 120; spread += 10) {
    await client.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({
        id,
        x: 195 + sign * spread,
        y: 200,
      })),
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect.poll(getStampWidth).toBeGreaterThan(1.5 * initialWidth);
  await dragHorizontally(page.getByTestId('photo-pager'), 160);
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('the keyboard hides neither the focused field nor its suggestions', async ({
  app,
  page,
}) => {
  async function expectVisibleAboveKeyboard(...testIds) {
    await page.setViewportSize({width: 320, height: 300});
    for (const testId of testIds) {
      await expect(getControl(page, testId)).toBeInViewport({ratio: 0.99});
    }
    await page.setViewportSize({width: 320, height: 568});
  }

  await page.setViewportSize({width: 320, height: 568});
  await setCameraLabel(page, 'Kitchen sink');
  await app.capturePhotos(2);
  await tapControls(page, 'last-photo-thumbnail', 'label-input');
  await expectVisibleAboveKeyboard('label-input', 'label-suggestion');
  await tapControls(page, 'note-input');
  await expectVisibleAboveKeyboard('note-input');
  await tapControls(page, 'back-button', 'camera-label-chip');
  await expectVisibleAboveKeyboard('label-input', 'label-suggestion');
});

test('the grid shows an edit made in Photo view, also in a closed job', async ({
  app,
  page,
}) => {
  await app.capturePhotos();
  await tapControls(
    page,
    'current-job-button',
    'close-job-button',
    'photo-thumbnail',
  );
  await page.getByTestId('label-input').fill('Gutter');
  await page.getByTestId('note-input').fill('Blocked');
  await expectStored(app, 'photos').toMatchObject([{note: 'Blocked'}]);
  await tapControls(page, 'back-button');
  await expect(page.getByTestId('photo-thumbnail')).toHaveAccessibleName(
    'Photo 1, Gutter, Has a note',
  );
});
