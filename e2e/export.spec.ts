import { createRequire } from 'node:module';
import { decodeGif, decodePng, loadRenderer, spellsInAmber, spotsOf } from '../testing/pictures';
import { download, echoAddress } from '../testing/workspaces';
import { expect, expectAccessible, openApp, test } from './support/fixtures';

const ECHO_BLUE = '#4cc9f0';
const CARD = [0x1a, 0x1a, 0x2e];

test.beforeAll(() => loadRenderer(createRequire(import.meta.url).resolve));

test('check 11: the GIF draws the echo in, with the disclaimer on every frame', async ({ page, server }) => {
  await openApp(page, await echoAddress(server.url, 'crypto:BTC'), { tier: 'premium' });
  await page.getByRole('button', { name: 'Export' }).tap();
  const progress = await page.evaluateHandle(() => {
    const shown = new Set();
    new MutationObserver(() =>
      shown.add(document.querySelector('[aria-label="Making the file"]')?.getAttribute('aria-valuenow')),
    ).observe(document.body, { subtree: true, childList: true, attributes: true });
    return shown;
  });
  const { name, bytes } = await download(page, 'Animated GIF');
  expect(await progress.evaluate((shown) => [...shown])).toEqual(expect.arrayContaining(['50', '75']));
  expect(name).toMatch(/^echo-BTC-\w+-\d{4}-\d\d-\d\d\.gif$/);

  const frames = decodeGif(bytes);
  expect(frames).toHaveLength(16);
  for (const frame of frames) {
    expect(spellsInAmber(frame, 'Not financial advice')).toBe(true);
    // The chart's lower right corner, which is bare card.
    const corner = 4 * (355 * frame.width + 505);
    CARD.forEach((level, channel) =>
      expect(Math.abs(frame.pixels[corner + channel] - level)).toBeLessThan(4),
    );
  }
  expect(spellsInAmber(frames[0], 'Financial advice')).toBe(false);
  const [finished, ...drawing] = frames.map((frame) => spotsOf(frame, ECHO_BLUE).length);
  expect([...drawing, finished]).toEqual([...new Set([...drawing, finished])].sort((a, b) => a - b));
});

test('the PNG is of the echo in view, and carries the disclaimer', async ({ page, server }) => {
  await openApp(page, await echoAddress(server.url, 'crypto:BTC'), { tier: 'premium' });
  await page.getByRole('button', { name: 'Next echo' }).tap();
  const score = await page.getByTestId('similarity').innerText();
  await page.getByRole('button', { name: 'Export' }).tap();
  await expect(page.getByRole('img', { name: 'Preview of the export' })).toContainText(
    /[\d.]+%/.exec(score)[0],
  );
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  const picture = decodePng((await download(page, 'Image')).bytes);
  expect([picture.width, picture.height]).toEqual([1080, 1080]);
  expect(spellsInAmber(picture, 'Not financial advice')).toBe(true);
  expect(spotsOf(picture, ECHO_BLUE).length).toBeGreaterThan(5000);
});
