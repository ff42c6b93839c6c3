import {expect, test} from './support/fixtures';
import {dragHorizontally, expectStored, tapControls} from './support/screens';

const UNEDITED = {label: '', note: ''};

const expectLastPhoto = (app, fields) =>
  expectStored(app, 'photos').toMatchObject([UNEDITED, fields]);

test.beforeEach(async ({app, page}) => {
  await app.open({geocoderMode: 'hang'});
  await app.capturePhotos(2);
  await tapControls(page, 'last-photo-thumbnail');
});

test('measured values take no input, while the label and note save', async ({
  app,
  page,
}) => {
  const {id, takenAt, lat, lng, accuracyM, headingDeg} = (
    await app.readRecords()
  ).photos[1];
  const expectedHash = await app.hashOriginalFile(id);
  await expect(page.locator('input, textarea, [contenteditable]')).toHaveCount(
    2,
  );
  await page
    .getByTestId('measured-values')
    .getByText('39.781721, -89.650148')
    .click();
  await page.keyboard.type('12');

  const text = {
    label: '<b>Baño</b> مطبخ 厨房',
    note: 'First line\n\n<img src=x> & second',
  };
  await page.getByTestId('label-input').fill(text.label);
  await expect(page.getByTestId('photo-stamp')).toContainText(text.label);
  await page.getByTestId('note-input').fill(text.note);
  await expectLastPhoto(app, {
    ...text,
    takenAt,
    lat,
    lng,
    accuracyM,
    headingDeg,
  });
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await app.hashOriginalFile(id)).toBe(expectedHash);
});

const EXITS = {
  'a swipe': ({page}) => dragHorizontally(page.getByTestId('photo-pager'), 160),
  'going back': ({page}) => tapControls(page, 'back-button'),
  backgrounding: ({app}) => app.setDeviceState({appState: 'background'}),
  'a blur': ({page}) => page.getByTestId('note-input').blur(),
};

for (const [name, leaveField] of Object.entries(EXITS)) {
  test(`${name} stores the text at once, on its own photo`, async ({
    app,
    page,
  }) => {
    // Timers as long as the autosave delay never fire, so only the exit can save.
    await page.evaluate(() => {
      const startTimer = window.setTimeout;
      window.setTimeout = (callback, delayMs) =>
        delayMs >= 300 ? 0 : startTimer(callback, delayMs);
    });
    await page.getByTestId('note-input').pressSequentially('Loose hinge');
    await leaveField({app, page});
    await expectLastPhoto(app, {note: 'Loose hinge'});
    await app.setDeviceState({appState: 'active'});
    await app.restart();
    await tapControls(page, 'last-photo-thumbnail');
    await expect(page.getByTestId('note-input')).toHaveValue('Loose hinge');
  });
}

test('a save keeps the trailing space in the focused field', async ({
  app,
  page,
}) => {
  await page.getByTestId('label-input').pressSequentially('Kitchen ');
  await expectLastPhoto(app, {label: 'Kitchen'});
  await page.keyboard.type('sink');
  await expectLastPhoto(app, {label: 'Kitchen sink'});
});

test('a failed save keeps the text, also across screens, and retries', async ({
  app,
  page,
}) => {
  await app.setDeviceState({recordWriteMode: 'error'});
  await page.getByTestId('note-input').fill('Damp wall');
  await expect(page.getByText('Not saved, retrying')).toBeVisible();
  await tapControls(page, 'back-button', 'last-photo-thumbnail');
  await expect(page.getByTestId('note-input')).toHaveValue('Damp wall');
  await app.setDeviceState({recordWriteMode: 'success'});
  await expectLastPhoto(app, {note: 'Damp wall'});
});

test('Undo restores the text from before the edit, also after a swipe away', async ({
  app,
  page,
}) => {
  const note = page.getByTestId('note-input');
  await note.fill('Original words');
  await note.blur();
  await note.fill('');
  await tapControls(
    page,
    'previous-photo-button',
    'next-photo-button',
    'undo-note-button',
  );
  await expect(note).toHaveValue('Original words');
  await expectLastPhoto(app, {note: 'Original words'});
});

test('a long paste is cut at 40 whole characters, with a notice', async ({
  app,
  page,
}) => {
  await page.getByTestId('label-input').fill('👷🏽‍♀️'.repeat(45));
  await expect(page.getByText('Text was cut to 40 characters.')).toBeVisible();
  await expectLastPhoto(app, {label: '👷🏽‍♀️'.repeat(40)});
  await page.keyboard.press('Backspace');
  await expect(page.getByText('39/40')).toBeVisible();
});

test('an input method composes across a save', async ({app, page}) => {
  const client = await page.context().newCDPSession(page);
  await page.getByTestId('label-input').focus();
  await client.send('Input.imeSetComposition', {
    text: 'だいどころ',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expectLastPhoto(app, {label: 'だいどころ'});
  await client.send('Input.insertText', {text: '台所'});
  await expectLastPhoto(app, {label: '台所'});
});
