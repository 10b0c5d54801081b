import type { Page } from '@playwright/test';
import { dragByMouse, dragByTouch, enlargeText, straightLine, type Point } from '../testing/browser';
import { frameScreen } from '../testing/frame-screen';
import { expect, expectAccessible, openApp, serveFakes, test } from './support/fixtures';

const BTC = '/app/frame?symbolId=crypto:BTC';
const SPX = '/app/frame?symbolId=stock:SPX';

const text = (page: Page, words: string | RegExp) => page.getByText(words, { exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const sideways = (from: Point, dx: number) => straightLine(from, { x: from.x + dx, y: from.y });

async function openFrame(page: Page, address: string, visitor = {}) {
  await openApp(page, address, visitor);
  const screen = frameScreen(page);
  await expect(screen.bestEcho).toBeVisible();
  return screen;
}

/** The points between two candles, from the handles of a window of this length. */
async function barSpacingOf(page: Page, length: number) {
  const screen = frameScreen(page);
  return ((await screen.handlePoint('end')).x - (await screen.handlePoint('start')).x) / length;
}

test('check 1: a new user finds Bitcoin and gets 40 daily candles framed', async ({ page }) => {
  await page.goto('/');
  await button(page, 'I understand').tap();
  await page.getByRole('searchbox').fill('BTC');
  await expect(page.getByRole('button', { name: /AAPL/ })).toHaveCount(0);
  await page.getByRole('button', { name: /Bitcoin/ }).tap();
  await expect(page.getByRole('radio', { name: '1d' })).toBeChecked();
  await expect(text(page, /^Prices through 20 Sep 2025 \(.+old\)$/)).toBeVisible();
  await expect(text(page, '40 candles')).toBeVisible();
  await expect(text(page, '12 Aug – 20 Sep 2025')).toBeVisible();
  for (const colour of ['#16a34a', '#dc2626'])
    await expect(frameScreen(page).chart.locator(`path[fill="${colour}"]`).last()).toBeVisible();
  await expect(frameScreen(page).bestEcho).toBeVisible();
  await expectAccessible(page);
});

test('check 2: 4h opens the Paywall for a free user, and the timeframe stays 1d', async ({ page }) => {
  await openFrame(page, BTC);
  await page.getByRole('radio', { name: '4h, Premium' }).tap();
  await expect(page.getByRole('heading', { name: 'Echoes Premium' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('radio', { name: '1d' })).toBeChecked();
  await expect(text(page, '12 Aug – 20 Sep 2025')).toBeVisible();
});

test('a purchase returns to the timeframe that was tapped', async ({ page }) => {
  await openFrame(page, BTC);
  await page.getByRole('radio', { name: '4h, Premium' }).tap();
  await page.getByRole('button', { name: /Get Premium for a month/ }).tap();
  await expect(page.getByRole('radio', { name: '4h' })).toBeChecked();
  await expect(text(page, 'No 4h prices for this symbol')).toBeVisible();
  await page.getByRole('radio', { name: '1w' }).tap();
  await expect(text(page, 'Not enough history')).toBeVisible();
});

test('check 3: a handle dragged to 15 candles stops at 20', async ({ page }) => {
  const screen = await openFrame(page, BTC);
  const barSpacing = await barSpacingOf(page, 40);
  await dragByTouch(page, sideways(await screen.handlePoint('start'), 25 * barSpacing));
  await expect(text(page, '20 candles')).toBeVisible();
  await expect(text(page, '1 Sep – 20 Sep 2025')).toBeVisible();
  expect(await barSpacingOf(page, 20)).toBeCloseTo(barSpacing, 0);
});

test('check 12: a 429 shows the cached candles as stale, with Find echoes disabled', async ({ page }) => {
  const server = await serveFakes(page);
  const screen = await openFrame(page, BTC);
  const candles = screen.chart.locator('path').last();
  // The banner shortens the chart, so only the candles' places across it are compared.
  const places = async () => (await candles.getAttribute('d'))?.match(/M\d+/g);
  const drawn = await places();
  expect(drawn.length).toBeGreaterThan(20);
  await page.waitForFunction(() => localStorage.getItem('echoes.cache')?.includes('"series"'));

  server.rateLimited = true;
  await page.reload();
  await expect(text(page, 'Prices may be stale')).toBeVisible();
  await expect(screen.findEchoes).toBeDisabled();
  await expect(text(page, '40 candles')).toBeVisible();
  await expect.poll(places).toEqual(drawn);
  await expectAccessible(page);

  server.rateLimited = false;
  await button(page, 'Try again').tap();
  await expect(screen.findEchoes).toBeEnabled();
  await expect(text(page, 'Prices may be stale')).toHaveCount(0);
});

const DEVICES = [
  { name: 'touch', drag: dragByTouch, press: 'tap', use: {} },
  {
    name: 'mouse',
    drag: dragByMouse,
    press: 'click',
    use: { viewport: { width: 1280, height: 800 }, hasTouch: false },
  },
];

for (const { name, drag, press, use } of DEVICES)
  test.describe(`by ${name}`, () => {
    test.use(use);

    test('October 2008 is framed from the latest S&P 500, and its echoes read', async ({ page }) => {
      const screen = await openFrame(page, SPX);
      const indexOf = async (part) => Number(await screen.handle(part).getAttribute('aria-valuenow'));
      // Trading days before 17 April 2020.
      const newest = await indexOf('end');
      const october = { start: newest - 2905, end: newest - 2883 };

      await drag(page, straightLine(await screen.historyPoint(0.98), await screen.historyPoint(0.835)));
      await expect(screen.handle('start')).toHaveAttribute('aria-valuetext', /200[789]/);
      await button(page, 'Go to a date')[press]();
      await page.getByRole('textbox').fill('Nov 5th 2008');
      await button(page, 'Go')[press]();
      await expect(screen.handle('end')).toHaveAttribute('aria-valuetext', /^5 Nov 2008/);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      const barSpacing = await barSpacingOf(page, 40);
      for (const [part, date] of [
        ['end', /^31 Oct 2008/],
        ['start', /^1 Oct 2008/],
      ] as const) {
        await drag(
          page,
          sideways(await screen.handlePoint(part), (october[part] - (await indexOf(part))) * barSpacing),
        );
        await expect(screen.handle(part)).toHaveAttribute('aria-valuetext', date);
      }
      await expect(text(page, '23 candles')).toBeVisible();
      // From 1,161.06 to 968.75.
      await expect(text(page, /^▼\s16\.6%$/)).toBeVisible();

      await screen.findEchoes[press]();
      await expect(text(page, /^23 .+ · 1 Oct – 31 Oct 2008$/)).toBeVisible();
      await page.getByRole('button', { name: /^1\. / })[press]();
      await expect(page.getByRole('heading', { name: /Echo 1 of/ })).toBeVisible();
      await expect(page.getByText('Not financial advice')).toBeVisible();

      await page.goBack();
      await page.goBack();
      await expect(text(page, '1 Oct – 31 Oct 2008')).toBeVisible();
      await page.reload();
      await expect(text(page, '1 Oct – 31 Oct 2008')).toBeVisible();
    });

    test('a pan leaves the window behind, and it can be fetched', async ({ page }) => {
      const screen = await openFrame(page, SPX);
      const { width } = await screen.chart.boundingBox();
      await drag(page, sideways(await screen.dateAxisPoint(), 0.8 * width));
      await expect(text(page, '21 Feb – 17 Apr 2020')).toBeVisible();
      await button(page, 'Frame here')[press]();
      await expect(screen.handle('end')).not.toHaveAttribute('aria-valuetext', /Apr 2020/);
      await expect(text(page, '40 candles')).toBeVisible();
      await expect(button(page, 'Frame here')).toHaveCount(0);
    });
  });

test('a handle held at the edge scrolls the chart, and stops at 120', async ({ page }) => {
  const screen = await openFrame(page, SPX);
  const from = await screen.handlePoint('start');
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(2, from.y, { steps: 5 });
  await expect(text(page, '120 candles')).toBeVisible();
  await page.mouse.up();
  await expect(screen.handle('start')).toHaveAttribute('aria-valuetext', '25 Oct 2019, 120 candles');
  await expect(screen.handle('end')).toBeInViewport({ ratio: 0.9 });
});

test('hovering or holding reads a candle, and the wheel or a pinch zooms', async ({ page }) => {
  const screen = await openFrame(page, `${SPX}&endT=${Date.UTC(2008, 9, 31)}&length=23`);
  await expect(screen.readout).toContainText('31 Oct 2008');
  const barSpacing = await barSpacingOf(page, 23);
  const start = await screen.handlePoint('start');
  const tenth = { x: start.x + 7.5 * barSpacing, y: start.y };
  await page.mouse.move(tenth.x, tenth.y);
  await expect(screen.readout).toContainText(/10 Oct 2008.*O902\.31H936\.36L839\.80C899\.22/);
  await page.mouse.move(0, 0);
  await expect(screen.readout).toContainText('31 Oct 2008');

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [tenth]);
  await expect(screen.readout).toContainText('10 Oct 2008');
  for (const point of sideways(tenth, barSpacing)) await touch('touchMove', [point]);
  await expect(screen.readout).toContainText('13 Oct 2008');
  await touch('touchEnd', []);
  await expect(screen.readout).toContainText('31 Oct 2008');

  const fingers = (apart) =>
    [-1, 1].map((side) => ({ x: 170 + (side * apart) / 2, y: start.y, id: side + 1 }));
  await touch('touchStart', fingers(240));
  for (let apart = 230; apart >= 100; apart -= 10) await touch('touchMove', fingers(apart));
  await touch('touchEnd', []);
  await expect.poll(() => barSpacingOf(page, 23)).toBeLessThan(0.6 * barSpacing);
  await expect(text(page, '1 Oct – 31 Oct 2008')).toBeVisible();

  await page.mouse.move(170, start.y);
  await page.mouse.wheel(0, -400);
  await expect.poll(() => barSpacingOf(page, 23)).toBeGreaterThan(0.7 * barSpacing);
});

test('a typed date and the keyboard place the window', async ({ page }) => {
  const screen = await openFrame(page, SPX, { scheme: 'light' });
  await button(page, 'Go to a date').tap();
  const field = page.getByRole('textbox', { name: 'End the window on' });
  await field.fill('1929');
  await field.press('Enter');
  await expect(text(page, 'Prices run from 3 Jan 1950 to 17 Apr 2020.')).toBeVisible();
  await expectAccessible(page);
  await field.fill('oct 2008');
  await field.press('Enter');
  await expect(text(page, '8 Sep – 31 Oct 2008')).toBeVisible();

  await screen.handle('start').press('PageUp');
  await screen.handle('end').press('ArrowLeft');
  await expect(text(page, '22 Sep – 30 Oct 2008')).toBeVisible();
  await expect(screen.bestEcho).toBeVisible();
  await expectAccessible(page);
});

test('older candles arrive without moving the chart', async ({ page }) => {
  const screen = await openFrame(page, SPX);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/candles?*from=*', async (route) => held.then(() => route.continue()));
  const { x, y } = await screen.historyPoint(0.2);
  await page.touchscreen.tap(x, y);
  await expect(screen.findEchoes).toBeDisabled();
  await expect(text(page, 'Waiting for these candles')).toBeVisible();
  const before = await screen.handlePoint('start');
  release();
  await expect(screen.handle('start')).toHaveAttribute('aria-valuetext', /196[34], 40 candles/);
  expect(await screen.handlePoint('start')).toEqual(before);
});

test('moving on cancels the background search', async ({ page }) => {
  await openFrame(page, BTC);
  await page.route('**/match', () => {}, { times: 1 });
  const asked = page.waitForRequest('**/match');
  await button(page, 'One candle earlier').tap();
  const superseded = await asked;
  await button(page, 'One candle earlier').tap();
  await expect(frameScreen(page).bestEcho).toBeVisible();
  expect(superseded.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('a small screen with large text keeps the count and Find echoes in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await openApp(page, BTC);
  const screen = frameScreen(page);
  await expect(screen.findEchoes).toBeInViewport({ ratio: 1 });
  await expect(screen.chart.getByText('40', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a drag lays out only the chart and the figures that change', async ({ page, browser }) => {
  const screen = await openFrame(page, `${SPX}&endT=${Date.UTC(2019, 9, 31)}`);
  const from = await screen.windowPoint();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x - 10, from.y, { steps: 3 });
  await expect(screen.bestEcho).toHaveCount(0);
  const dates = text(page, /^\d+ \w+ (\d{4} )?– \d+ \w+ \d{4}$/);
  const before = await dates.textContent();

  await browser.startTracing(page, { categories: ['devtools.timeline'] });
  await page.mouse.move(5, from.y, { steps: 20 });
  await expect(dates).not.toHaveText(before);
  const { traceEvents } = JSON.parse(String(await browser.stopTracing()));
  const layouts = traceEvents.filter(({ name }) => name === 'Layout');
  const whole = layouts.filter(({ args }) => !args.beginData.partialLayout);
  expect(whole.length).toBeLessThan(layouts.length / 2);
});

test('a pan moves the drawn candles, redraws them seldom and unmounts nothing', async ({ page }) => {
  const screen = await openFrame(page, SPX);
  const changes = await screen.watchChanges();
  // With the clock stopped, a slow machine's pauses cannot count as the view coming to rest.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const from = await screen.dateAxisPoint();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (let step = 1; step <= 60; step++) {
    await page.mouse.move(from.x + 4 * step, from.y);
    await page.clock.runFor(17);
  }
  const { moves, redraws, unmounts } = await changes();
  expect(moves).toBeGreaterThan(50);
  expect(redraws).toBeGreaterThan(0);
  expect(redraws).toBeLessThan(8);
  expect(unmounts).toBe(0);
});

test("360×640 shows every control, with the strip and handles clear of Android's back edges", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const screen = await openFrame(page, `${SPX}&length=120`);
  for (const control of [
    button(page, 'Go to a date'),
    button(page, 'One candle fewer'),
    page.getByRole('radio', { name: '40' }),
    screen.findEchoes,
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  const places = [
    screen.historyPoint(0),
    screen.historyPoint(1),
    screen.handlePoint('start'),
    screen.handlePoint('end'),
  ];
  for (const { x } of await Promise.all(places)) expect(Math.min(x, 360 - x)).toBeGreaterThan(54);
});

test('a swipe up on the chart or the strip scrolls a short screen, and moves no window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 500 });
  await openApp(page, SPX);
  const screen = frameScreen(page);
  const horizon = page.getByRole('radio', { name: '40' });
  for (const place of [screen.windowPoint, () => screen.historyPoint(0.1)]) {
    await page.reload();
    await expect(screen.findEchoes).toBeEnabled();
    await expect(horizon).not.toBeInViewport();
    const from = await place();
    await dragByTouch(page, straightLine(from, { x: from.x + 20, y: from.y - 160 }));
    await expect(horizon).toBeInViewport({ ratio: 1 });
    await expect(text(page, '21 Feb – 17 Apr 2020')).toBeVisible();
  }
});

test('a double tap on Find echoes stops at Matches', async ({ page }) => {
  const screen = await openFrame(page, SPX);
  const { x, y } = await screen.findEchoes.boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + 100, y + 20);
  for (let frame = 0; frame < 15; frame++) await page.clock.runFor(17);
  await expect(page.getByRole('button', { name: /^6\. / })).toBeVisible();
  await page.touchscreen.tap(x + 104, y + 22);
  await page.clock.runFor(1000);
  await expect(page).toHaveURL(/app\/matches/);
  await page.clock.resume();
  await page.touchscreen.tap(x + 104, y + 22);
  await expect(page).toHaveURL(/app\/echo/);
});

test('an address that makes no sense falls back to the defaults', async ({ page }) => {
  await openFrame(page, `${BTC}&timeframe=4h&length=7&horizon=abc&endT=1e99`);
  await expect(page.getByRole('radio', { name: '1d' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '20' })).toBeChecked();
  await expect(text(page, '12 Aug – 20 Sep 2025')).toBeVisible();
  await page.goto('/app/frame?symbolId=stock:NOPE');
  await expect(text(page, 'Unknown symbol')).toBeVisible();
  await page.goto('/app/frame');
  await expect(text(page, "That request wasn't valid")).toBeVisible();
});
