import type { Page } from '@playwright/test';
import { dragByMouse, dragByTouch, enlargeText, straightLine } from '../testing/browser';
import { frameWindow, searchAddress } from '../testing/searches';
import { expect, expectAccessible, openApp, test } from './support/fixtures';

const CRASH = { symbolId: 'stock:SPX', end: '2008-10-31' };

const rowsOf = (page: Page) => page.getByRole('button', { name: /^\d+\. .* similar/ });
const pagerOf = (page: Page) => page.getByRole('group', { name: 'Echoes over your chart' });
const expectEcho = (page: Page, position: number) =>
  expect(page.getByRole('heading', { name: `Echo ${position} of` })).toBeVisible();

/** The percentages in a label, as numbers. */
const percentsIn = (label: string) =>
  label.match(/−?[\d.]+(?=%)/g).map((text) => Number(text.replace('−', '-')));

/** Searches Bitcoin's newest window as a user does, and gives the server's answer. */
async function findEchoes(page: Page) {
  await openApp(page);
  const answer = page.waitForResponse('**/match').then((response) => response.json());
  await page.getByRole('button', { name: /Bitcoin/ }).tap();
  await page.getByRole('button', { name: 'Find echoes' }).tap();
  return answer;
}

test('check 4: Matches lists at most 50 rows by falling similarity, all at least 60%', async ({ page }) => {
  const { matches } = await findEchoes(page);
  await expect(rowsOf(page)).toHaveCount(matches.length);
  const similarities = (await rowsOf(page).allInnerTexts()).map((text) => percentsIn(text)[0]);
  expect(similarities.length).toBeGreaterThan(0);
  expect(similarities.length).toBeLessThanOrEqual(50);
  expect(similarities).toEqual([...similarities].sort((a, b) => b - a));
  expect(similarities.at(-1)).toBeGreaterThanOrEqual(60);
});

test('check 5: up and down make 100, and the median lies between the quartiles', async ({ page }) => {
  const { matches, stats } = await findEchoes(page);
  await rowsOf(page).nth(2).tap();
  await expectEcho(page, 3);
  const [up, down, median, p25, p75] = percentsIn(await page.getByTestId('statistics').innerText());
  const [move] = percentsIn(await page.getByText(`${matches[2].ticker} moved`).innerText());
  expect(up + down).toBe(100);
  expect(median).toBeGreaterThanOrEqual(p25);
  expect(median).toBeLessThanOrEqual(p75);
  expect(up).toBe(Math.round(stats.upPct));
  expect(median).toBeCloseTo(stats.medianMovePct, 1);
  expect(move).toBeCloseTo(matches[2].forwardReturnPct, 1);
});

test('swipes, buttons and arrow keys turn the page, and its address survives a reload', async ({
  page,
  server,
}) => {
  await openApp(page, searchAddress('echo', await frameWindow(server.url, CRASH)));
  await expect(page.getByText('What SPX really did next')).toBeVisible();
  const { x, y, width } = await pagerOf(page).boundingBox();
  await dragByTouch(page, straightLine({ x: x + width - 20, y: y + 80 }, { x: x + 20, y: y + 80 }), 300);
  await expectEcho(page, 2);
  await expect.poll(() => pagerOf(page).evaluate(({ scrollLeft }) => scrollLeft)).toBe(width);
  await page.getByRole('button', { name: 'Next echo' }).click();
  await expectEcho(page, 3);
  await pagerOf(page).press('ArrowRight');
  await expectEcho(page, 4);

  const chart = page.getByRole('img', { name: /^Chart of/ });
  const shown = await chart.getAttribute('aria-label');
  await expect(chart).toBeInViewport({ ratio: 0.99 });
  const { matches } = await (
    await page.request.post('/match', {
      data: await frameWindow(server.url, CRASH),
      headers: { 'X-Install-Id': crypto.randomUUID() },
    })
  ).json();
  await page.waitForURL((url) => url.searchParams.get('matchId') === matches[3].id);
  await page.reload();
  await expectEcho(page, 4);
  await expect(chart).toHaveAttribute('aria-label', shown);
  await expect(chart).toBeInViewport({ ratio: 0.99 });

  // Neither a screen that covers the pager nor a new width loses its page.
  await page.getByRole('button', { name: /^Save/ }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(chart).toBeInViewport({ ratio: 0.99 });
  for (const size of [1280, 320]) {
    await page.setViewportSize({ width: size, height: 800 });
    await expect.poll(async () => (await chart.boundingBox()).width > 500).toBe(size > 500);
    await expect(chart).toBeInViewport({ ratio: 0.99 });
    await expectEcho(page, 4);
  }
});

test('the plot has 40% of the screen, and the candles 40% of the plot before a crash', async ({
  page,
  server,
}) => {
  const calm = { symbolId: 'stock:SPX', end: '2020-02-19', horizon: 40 } as const;
  await openApp(page, searchAddress('echo', await frameWindow(server.url, calm)));
  await expect(pagerOf(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^\d+% rose/)).toBeInViewport({ ratio: 1 });
  const plot = await pagerOf(page).boundingBox();
  const candles = await page.getByTestId('own-chart').locator('g[transform]').boundingBox();
  expect(plot.height / page.viewportSize().height).toBeGreaterThanOrEqual(0.4);
  expect(candles.height / plot.height).toBeGreaterThanOrEqual(0.4);
});

test('a held finger reads both series without turning the page, and so does a mouse', async ({
  page,
  server,
}) => {
  await openApp(page, searchAddress('echo', await frameWindow(server.url, CRASH)));
  const { x, y, width } = await pagerOf(page).boundingBox();
  const readout = page.getByTestId('echo-readout');
  const devtools = await page.context().newCDPSession(page);
  const [first, ...rest] = straightLine({ x: x + width - 2, y: y + 80 }, { x: x + 2, y: y + 80 });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [first] });
  await expect(readout).toContainText('1 Dec 2008');
  for (const point of rest)
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  await expect(readout).toContainText(/SPX8 Sep 2008.*O .*\d{4}.*O /);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(readout).toBeHidden();
  await expectEcho(page, 1);
  await page.mouse.move(first.x, first.y);
  await expect(readout).toContainText('1 Dec 2008');
});

test('an echo’s own chart is one tap away, and both kinds of Back return to that echo', async ({
  page,
  server,
}) => {
  await openApp(page, searchAddress('echo', await frameWindow(server.url, CRASH)));
  await page.getByRole('radio', { name: 'Candles' }).tap();
  const backs = [() => page.goBack(), () => page.getByRole('button', { name: 'Back', exact: true }).tap()];
  for (const [turn, goBack] of backs.entries()) {
    await page.getByRole('button', { name: 'Next echo' }).tap();
    const candles = page
      .getByRole('group', { name: 'Candles of the echoes' })
      .getByRole('img', { name: 'Candles' });
    const label = await candles.getAttribute('aria-label');
    await page.getByRole('button', { name: /^Open the .* chart/ }).tap();
    await expect(page.getByRole('button', { name: 'Find echoes' })).toBeVisible();
    await expect(page.getByText(label.split(', ')[1]).filter({ visible: true })).toHaveCount(1);
    await goBack();
    await expectEcho(page, turn + 2);
    await expect(candles).toHaveAttribute('aria-label', label);
    await expect(candles).toBeInViewport({ ratio: 0.99 });
  }
});

test('a mouse drags the page over, and a short drag lets it fall back', async ({ page, server }) => {
  await openApp(page, searchAddress('echo', await frameWindow(server.url, CRASH)));
  const { x, y, width } = await pagerOf(page).boundingBox();
  const from = { x: x + width / 2, y: y + 80 };
  for (const [dx, position] of [
    [-80, 2],
    [-80, 3],
    [-20, 3],
    [150, 2],
  ]) {
    await dragByMouse(page, straightLine(from, { x: from.x + dx, y: from.y }));
    await expect
      .poll(() => pagerOf(page).evaluate(({ scrollLeft }) => scrollLeft))
      .toBe((position - 1) * width);
    await expectEcho(page, position);
  }
  await dragByTouch(page, straightLine({ x: x + width - 20, y: from.y }, { x: x + 60, y: from.y }), 300);
  await expect.poll(() => pagerOf(page).evaluate(({ scrollLeft }) => scrollLeft)).toBe(2 * width);
});

test('after a reload of Echo, both kinds of Back retrace the search', async ({ page }) => {
  await findEchoes(page);
  for (const goBack of [
    () => page.goBack(),
    () => page.getByRole('button', { name: 'Back', exact: true }).tap(),
  ]) {
    await rowsOf(page).nth(1).tap();
    await page.waitForURL(/app\/echo/);
    await page.reload();
    await expectEcho(page, 2);
    await goBack();
    await expect(page.getByRole('heading', { name: 'Echoes of BTC' })).toBeVisible();
    await page.waitForURL(/app\/matches/);
  }
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('12 Aug – 20 Sep 2025', { exact: true })).toBeVisible();
});

test('going back keeps the list’s place', async ({ page, server }) => {
  await openApp(page, searchAddress('matches', await frameWindow(server.url, CRASH)));
  const row = rowsOf(page).nth(24);
  await row.scrollIntoViewIfNeeded();
  const place = await row.boundingBox();
  for (const goBack of [
    () => page.getByRole('button', { name: 'Back', exact: true }).tap(),
    () => page.goBack(),
  ]) {
    await row.tap();
    await expectEcho(page, 25);
    await page.getByRole('button', { name: 'Next echo' }).tap();
    await goBack();
    await expect.poll(() => row.boundingBox()).toEqual(place);
  }
});

test('sort and filters survive a reload, and a damaged address is explained', async ({ page, server }) => {
  await openApp(page, searchAddress('matches', await frameWindow(server.url, CRASH)));
  await page.getByRole('button', { name: /^Filters/ }).tap();
  await page.getByRole('checkbox', { name: /^Earlier only/ }).tap();
  await page.getByRole('button', { name: 'Show echoes' }).tap();
  await page.getByRole('radio', { name: 'Date' }).tap();
  await page.waitForURL(/sort=date/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove Earlier only' })).toBeVisible();
  await expect(rowsOf(page).nth(5)).toBeVisible();
  const years = (await rowsOf(page).allInnerTexts()).map((text) => Number(/– .*\s(\d{4})/.exec(text)[1]));
  expect(years).toEqual([...years].sort((a, b) => b - a));
  expect(years[0]).toBeLessThanOrEqual(2008);

  await page.goto(page.url().replace('length=40', 'length=41'));
  await expect(page.getByText('These prices have changed')).toBeVisible();
  await page.goto('/app/echo');
  await page.getByRole('button', { name: 'Go to Market' }).tap();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

for (const [scheme, width, textScale] of [
  ['dark', 320, 1.5],
  ['light', 390, 1],
  ['dark', 1280, 1],
] as const) {
  test(`Matches, Echo and the record are accessible and unclipped: ${scheme}, ${width} wide, text ×${textScale}`, async ({
    page,
    server,
  }) => {
    const clippedFigures = () =>
      page.getByText(/\d%$/).evaluateAll((labels) =>
        labels
          .filter((label) => label instanceof HTMLElement && label.checkVisibility())
          .filter(
            (label) =>
              label.scrollWidth > label.clientWidth + 1 ||
              label.offsetWidth < 16 ||
              label.getBoundingClientRect().right > innerWidth,
          )
          .map(({ textContent }) => textContent),
      );
    await page.setViewportSize({ width, height: 700 });
    await enlargeText(page, textScale);
    await openApp(page, searchAddress('matches', await frameWindow(server.url, CRASH)), { scheme });
    await expect(rowsOf(page).nth(20)).toBeVisible();
    await expectAccessible(page);
    expect(await clippedFigures()).toEqual([]);

    await rowsOf(page).first().tap();
    await expectEcho(page, 1);
    await expectAccessible(page);
    expect(await clippedFigures()).toEqual([]);
    await expect(page.getByText('Not financial advice')).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: 'About market context' }).tap();
    await expect(page.getByText('average true range')).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).tap();

    await page.getByRole('button', { name: /^Track record/ }).tap();
    await expect(page.getByText(/past tests/)).toBeVisible();
    await expectAccessible(page);
    expect(await clippedFigures()).toEqual([]);
  });
}
