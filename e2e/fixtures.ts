import { test as base, expect } from '@playwright/test';

import { measureRmsDb } from '@/dev/analysis/level';
import { measureFrequencyHz } from '@/dev/analysis/spectrum';

export const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

/** Runs in the page before the app, and attaches an analyser to whatever feeds the speaker. */
function attachAnalyser() {
  const { connect } = AudioWorkletNode.prototype;
  AudioWorkletNode.prototype.connect = function (destination) {
    window.analyser = new AnalyserNode(this.context, { fftSize: 8192 });
    connect.call(this, window.analyser);
    return connect.call(this, destination);
  };
}

async function readOutput(page) {
  const samples = await page.evaluate(() => {
    const buffer = new Float32Array(window.analyser.fftSize);
    window.analyser.getFloatTimeDomainData(buffer);
    return buffer.join();
  });
  return Float32Array.from(samples.split(','));
}

/** Real multi-touch, through the DevTools protocol. */
function createTouchscreen(session) {
  const points = new Set();
  let lastId = 0;
  const dispatchTouch = (type, touchPoints = [...points]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  return {
    /** `depth` is from 0 at the top of `locator` to 1 at its bottom. */
    press: async (locator, depth = 0.8) => {
      const { x, y, width, height } = await locator.boundingBox();
      const point = { id: ++lastId, x: x + width / 2, y: y + depth * height };
      points.add(point);
      await dispatchTouch('touchStart');
      return {
        moveBy: async (distanceX, distanceY, stepCount = 5) => {
          for (let step = 0; step < stepCount; step++) {
            point.x += distanceX / stepCount;
            point.y += distanceY / stepCount;
            await dispatchTouch('touchMove');
          }
        },
        lift: () => {
          points.delete(point);
          return dispatchTouch('touchEnd', [point]);
        },
      };
    },
    cancelTouches: async () => {
      if (points.size > 0) {
        points.clear();
        await dispatchTouch('touchCancel');
      }
    },
  };
}

export const test = base.extend({
  // One page serves all tests of a worker, because a reload takes half the time of a new page.
  workerPage: [
    async ({ browser }, provideFixture, { project }) => {
      const page = await browser.newPage(project.use);
      await page.addInitScript(attachAnalyser);
      await provideFixture(page);
    },
    { scope: 'worker' },
  ],

  page: async ({ workerPage }, provideFixture) => {
    const problems = [];
    workerPage.on('pageerror', (error) => problems.push(error.message));
    workerPage.on('console', (message) => {
      const isSoftwareRendererNotice = message.text().includes('GL Driver Message');
      if (['warning', 'error'].includes(message.type()) && !isSoftwareRendererNotice) {
        problems.push(message.text());
      }
    });

    await provideFixture(workerPage);

    await workerPage.removeAllListeners();
    // The app saves when it is left, so its storage is cleared from another page of the origin.
    await workerPage.goto('/favicon.ico');
    await workerPage.evaluate(() => localStorage.clear());
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  app: async ({ page }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    const touchscreen = createTouchscreen(session);

    await provideFixture({
      ...touchscreen,
      open: async (url = '/', { width, height, insets } = PHONE) => {
        await page.setViewportSize({ width, height });
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.goto(url);
        await page.getByRole('tablist').waitFor();
        // The gesture that a browser needs before it plays audio.
        await page.keyboard.press('a');
      },
      getKey: (keyNote) => page.getByTestId(`key-${keyNote}`),
      getLight: (keyNote) => page.getByTestId(`light-key-${keyNote}`),
      getReadout: (name) => page.getByTestId(`readout-${name}`),
      measurePitchHz: async () => measureFrequencyHz(await readOutput(page)),
      measureLevelDb: async () => measureRmsDb(await readOutput(page)),
    });

    await touchscreen.cancelTouches();
  },
});

export { expect };
