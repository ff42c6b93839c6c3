import {expect, test} from './support/fixtures';
import {
  expectStored,
  tapControls,
  waitForSheetToClose,
} from './support/screens';

test('each unsuccessful purchase says what happened, and a late one completes', async ({
  app,
  page,
}) => {
  const sheet = page.getByTestId('upgrade-sheet');
  await app.open();
  await tapControls(page, 'settings-button', 'upgrade-button');
  await expect(page.getByTestId('buy-button')).toHaveText('Buy Pro for $29.99');
  for (const [deviceState, text] of [
    [{isOnline: false}, 'could not be reached'],
    [{isOnline: true, billingMode: 'cancelled'}, 'was cancelled'],
    [{billingMode: 'error'}, 'refused'],
    [{billingMode: 'hang'}, 'did not answer'],
    [{billingMode: 'pending'}, 'is pending'],
  ]) {
    await app.setDeviceState(deviceState);
    await tapControls(page, 'buy-button');
    await expect(sheet).toContainText(text, {timeout: 20000});
    expect((await app.readRecords()).settings.isPro).toBe(false);
  }
  await app.setDeviceState({isProOwned: true});
  await waitForSheetToClose(page);
  await app.setDeviceState({isOnline: false});
  await app.restart();
  await tapControls(page, 'settings-button');
  await expect(page.getByText('Pro is active. Thank you.')).toBeVisible();
});

test('Restore says when the store has no purchase', async ({app, page}) => {
  await app.open();
  await tapControls(page, 'settings-button', 'restore-purchase-button');
  await expect(page.getByTestId('toast')).toContainText('no Pro purchase');
});

test('the company name and logo reach the stamp with Pro only', async ({
  app,
  page,
}) => {
  const stamp = page.getByTestId('live-stamp');
  await app.open();
  await tapControls(page, 'settings-button');
  await page.getByTestId('company-name-input').fill('Northside Roofing');
  await tapControls(page, 'back-button');
  await expect(stamp).toContainText('39.781721');
  await expect(stamp).not.toContainText('Northside');

  await tapControls(page, 'settings-button', 'pick-logo-button', 'buy-button');
  const buffer = await page.screenshot({
    clip: {x: 0, y: 0, width: 300, height: 100},
  });
  const chooser = page.waitForEvent('filechooser');
  await tapControls(page, 'pick-logo-button');
  await (
    await chooser
  ).setFiles({name: 'logo.png', mimeType: 'image/png', buffer});
  await expectStored(app, 'settings').toMatchObject({logoAspectRatio: 3});
  await tapControls(page, 'back-button');
  await expect(stamp).toContainText('Northside Roofing');
  await expect(stamp.locator('img')).toBeVisible();
  await expect.poll(app.listFiles).toHaveLength(1);
});

test('crash reports are off by default, and the user sends the log', async ({
  app,
  page,
}) => {
  const raiseError = () =>
    page.evaluate(() => window.simulator.raiseError(new Error('Alder Street')));
  await app.open();
  await tapControls(page, 'settings-button');
  await raiseError();
  expect(await app.readCrashEvents()).toEqual([]);
  await tapControls(page, 'crash-reports-switch');
  await expect(page.getByTestId('crash-reports-switch')).toBeChecked();
  await raiseError();
  const download = page.waitForEvent('download');
  await tapControls(page, 'send-crash-log-button');
  expect((await download).suggestedFilename()).toBe('stampline-crash-log.json');
});
