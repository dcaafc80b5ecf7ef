import { expect, PHONE, test } from './fixtures';

const SMALLEST_PHONE = { width: 320, height: 568, insets: { top: 20 } };

const LARGER_DEVICES = [
  { width: 360, height: 800, insets: { top: 24, bottom: 48 } },
  PHONE,
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

/** Runs in the page. Returns a sentence for each fault in the layout of Play. */
function findLayoutFaults({ top = 0, left = 0, right = 0 }) {
  const tolerance = 0.5;
  const bottom = document.querySelector('[role=tablist]').getBoundingClientRect().top;
  const safeArea = { top, left, right: window.innerWidth - right, bottom };
  const measureElements = (selector) =>
    [...document.querySelectorAll(selector)].map((element) => ({
      element,
      name: element.ariaLabel ?? element.dataset.testid ?? element.textContent,
      box: element.getBoundingClientRect(),
    }));
  const isInside = (inner, outer) =>
    Math.min(
      inner.left - outer.left,
      inner.top - outer.top,
      outer.right - inner.right,
      outer.bottom - inner.bottom,
    ) > -tolerance;
  const isOverlapping = (first, second) =>
    Math.min(
      first.right - second.left,
      second.right - first.left,
      first.bottom - second.top,
      second.bottom - first.top,
    ) > tolerance;

  const controls = measureElements(
    '[role=slider], [role=switch], [role=radio], [role=button]:not([data-testid^=key-]), [data-testid=piano-roll]',
  );
  const parts = [
    ...controls,
    ...measureElements('[role=heading], [role=img], input[aria-label], [data-testid=bore-view]'),
  ];
  const texts = measureElements('[dir=auto], input').filter(({ box }) => box.width > 0);
  const whiteKeys = measureElements('[data-testid^=key-]').filter(
    ({ name }) => !name.includes('sharp'),
  );

  const listFaults = (items, isFaulty, fault) =>
    items.filter(isFaulty).map(({ name }) => `${name} ${fault}`);
  return [
    ...listFaults(parts, ({ box }) => !isInside(box, safeArea), 'overflows'),
    ...listFaults(
      parts,
      (part) => parts.some((other) => other !== part && isOverlapping(part.box, other.box)),
      'overlaps',
    ),
    ...listFaults(
      controls,
      ({ box }) => Math.min(box.width, box.height) < 44 - tolerance,
      'is under 44 points',
    ),
    ...listFaults(
      texts,
      ({ element }) => element.scrollWidth > element.clientWidth + 1,
      'is truncated',
    ),
    ...listFaults(
      whiteKeys,
      ({ box }) => box.width < 36 || box.height < 130,
      'is under 36 by 130 points',
    ),
  ];
}

/** Holds the note that gives the readout its longest texts. */
async function openAndPlay(app, device) {
  await app.open('/', device);
  const finger = await app.press(app.getKey(61), 0.95);
  await expect(app.getReadout('voice')).toHaveValue('Sustain');
  return finger;
}

test('acceptance check 12: phone layout', async ({ app, page }) => {
  const finger = await openAndPlay(app, SMALLEST_PHONE);
  expect(await page.evaluate(findLayoutFaults, SMALLEST_PHONE.insets)).toEqual([]);
  await finger.lift();

  await page.getByRole('button', { name: 'Expression' }).tap();

  await expect(page.getByRole('dialog').getByRole('slider')).toHaveText([
    'Breathiness',
    'Depth',
    'Rate',
    'Reverb mix',
  ]);
});

for (const device of LARGER_DEVICES) {
  test(`Play fits ${device.width} by ${device.height}`, async ({ app, page }) => {
    await openAndPlay(app, device);

    expect(await page.evaluate(findLayoutFaults, device.insets)).toEqual([]);
  });
}
