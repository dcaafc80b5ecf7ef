import { expect, test } from './fixtures';

const expectValue = (slider, text) => expect(slider).toHaveAttribute('aria-valuetext', text);

test('scrolling over a slider does not move it', async ({ app, page }) => {
  await app.open('/sound');
  const finger = await app.press(page.getByLabel('Loop damping'));

  await finger.moveBy(15, -300);
  await finger.lift();

  await expect(page.getByLabel('Jet ratio')).not.toBeInViewport();
  await expectValue(page.getByLabel('Loop damping'), '0.35');
});

test('a long press undoes a tap on the track', async ({ app, page }) => {
  await app.open('/sound');
  const slider = page.getByLabel('Loop damping');
  await slider.tap({ position: { x: 182, y: 70 } });
  await expectValue(slider, '0.50');

  await app.press(slider);

  await expectValue(slider, '0.35');
});

test('a choice in the drawer survives closing it and a reload', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Expression' }).tap();
  await page.getByLabel('Cave').tap();
  await page.getByLabel('Close').tap();
  await page.waitForFunction(() => localStorage.settings?.includes('"expressionDrawerOpen":false'));

  await app.open();

  await expect(page.getByRole('button', { name: 'Expression' })).toContainText('Cave');
});

test('the running app requests only its own assets', async ({ app, page, baseURL }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.open('/?scenario=wind-controller');
  await page.getByRole('tab', { name: 'Sound' }).tap();
  await page.getByRole('tab', { name: 'MIDI' }).tap();
  await expect(page.getByTestId('monitor-row')).toHaveCount(20);

  const assetPattern = new RegExp(`^${baseURL}/(\\?|.*\\.(bundle|js|wasm|ttf|ico))`);
  expect(requestedUrls.filter((url) => !assetPattern.test(url))).toEqual([]);
});
