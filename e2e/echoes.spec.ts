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

async function figure(page: Page, name: string) {
  return percentsIn(
    await page.getByRole('button', { name: new RegExp(`^${name}: `) }).getAttribute('aria-label'),
  );
}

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
  const [[up], [down], [median], [p25, p75], [move]] = await Promise.all(
    ['Up', 'Down', 'Median', 'Middle half', 'Move'].map((name) => figure(page, name)),
  );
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
  await page.getByRole('checkbox', { name: 'Earlier only' }).tap();
  await page.getByRole('radio', { name: 'Date' }).tap();
  await page.waitForURL(/sort=date/);
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Earlier only' })).toBeChecked();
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
  test(`Matches and Echo are accessible and unclipped: ${scheme}, ${width} wide, text ×${textScale}`, async ({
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
    await page.getByRole('button', { name: /^Volatility/ }).tap();
    await expect(page.getByText('average true range')).toBeVisible();
  });
}
