import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.open());

test('a touch on A4 yields 440 Hz from the AudioWorklet', async ({ app }) => {
  await app.press(app.getKey(69));

  await expect.poll(app.measurePitchHz).toBeCloseTo(440, 0);
});

test('a mouse holds a key while its button is down', async ({ app, page }) => {
  await app.getKey(69).hover({ position: { x: 20, y: 150 }, force: true });

  await page.mouse.down();
  await expect.poll(app.measurePitchHz).toBeCloseTo(440, 0);

  await page.mouse.up();
  await expect(app.getReadout('voice')).toHaveValue('Idle');
});

test('a trill alternates between two notes and stays in Sustain', async ({ app }) => {
  await app.press(app.getKey(60));

  for (let trillIndex = 0; trillIndex < 3; trillIndex++) {
    const finger = await app.press(app.getKey(62));
    await expect(app.getReadout('note')).toHaveValue('D4');
    await finger.lift();
    await expect(app.getReadout('note')).toHaveValue('C4');
  }

  await expect(app.getReadout('voice')).toHaveValue('Sustain');
});

test('a slide moves the note and the light to the key under the finger', async ({ app }) => {
  const finger = await app.press(app.getKey(60));

  await finger.moveBy(4 * (await app.getKey(60).boundingBox()).width, 0);

  await expect.poll(app.measurePitchHz).toBeCloseTo(392, 0);
  await expect(app.getLight(67)).toHaveCSS('opacity', '1');
  await expect(app.getLight(60)).toHaveCSS('opacity', '0');
});

test('a swell down onto the other row gets louder on the same note', async ({ app }) => {
  const finger = await app.press(app.getKey(84), 0.2);
  await expect.poll(app.measureLevelDb).toBeCloseTo(-35, -1);

  await finger.moveBy(0, 220);

  await expect.poll(app.measureLevelDb).toBeGreaterThan(-22);
  await expect(app.getReadout('note')).toHaveValue('C6');
});

test('a second finger bends the held note until it lifts', async ({ app, page }) => {
  await app.press(app.getKey(69));
  const finger = await app.press(page.getByLabel('Pitch bend'));

  await finger.moveBy(100, 0);
  await expect.poll(app.measurePitchHz).toBeCloseTo(493.9, 0);

  await finger.lift();
  await expect.poll(app.measurePitchHz).toBeCloseTo(440, 0);
});

test('a slider is heard while it is dragged under a held key', async ({ app, page }) => {
  await app.press(app.getKey(69));
  await expect.poll(app.measureLevelDb).toBeGreaterThan(-25);

  await (await app.press(page.getByLabel('Blow intensity'))).moveBy(-180, 0);

  await expect.poll(app.measureLevelDb).toBeLessThan(-30);
  await expect(app.getReadout('voice')).toHaveValue('Sustain');
});

test('a button works while a key is held', async ({ app, page }) => {
  await app.press(app.getKey(69));

  await (await app.press(page.getByLabel('Vibrato'))).lift();

  await expect(page.getByLabel('Vibrato')).toBeChecked();
  await expect(app.getReadout('voice')).toHaveValue('Sustain');
});

test('a key that scrolls off the screen is still released by its finger', async ({ app, page }) => {
  const finger = await app.press(app.getKey(60));
  await (await app.press(page.getByLabel('Keyboard range'))).moveBy(100, 0);
  await expect(app.getKey(96)).toBeVisible();
  await expect(app.getReadout('voice')).toHaveValue('Sustain');

  await finger.lift();

  await expect(app.getReadout('voice')).toHaveValue('Idle');
});

test('a cancelled touch ends the notes and their lights', async ({ app }) => {
  await app.press(app.getKey(60));
  await app.press(app.getKey(64));
  await expect(app.getReadout('voice')).toHaveValue('Sustain');

  await app.cancelTouches();

  await expect(app.getReadout('voice')).toHaveValue('Idle');
  await expect(app.getLight(60)).toHaveCSS('opacity', '0');
  await expect(app.getLight(64)).toHaveCSS('opacity', '0');
});

test('the bore view draws a wave only while a note sounds', async ({ app, page }) => {
  const captureBore = async (voiceState) => {
    await expect(app.getReadout('voice')).toHaveValue(voiceState);
    return page.getByTestId('bore-view').screenshot();
  };
  const finger = await app.press(app.getKey(60));
  const soundingImage = await captureBore('Sustain');

  await finger.lift();

  // A picture of sixteen curves compresses far less than one of a flat line.
  expect(soundingImage.length).toBeGreaterThan(2 * (await captureBore('Idle')).length);
});
