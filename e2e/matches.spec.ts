import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { frameScreen } from '../testing/frame-screen';
import { MARKET_DATA, runEchoes, scratchFolder, startServer } from '../testing/product';
import { expect, expectAccessible, goBack, openApp, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test("NVDA's echoes in CSCO from 1998 to 2002 are within eight taps, and CSCO's own chart two more", async ({
  page,
}) => {
  test.skip(!MARKET_DATA, 'It needs real prices.');
  const env = { DATA_DIR: scratchFolder() };
  const files = ['NVDA', 'CSCO'].map((ticker) => join(MARKET_DATA, 'stocks-1d', `${ticker}.csv.gz`));
  expect((await runEchoes(['import', ...files], env)).exitCode).toBe(0);
  const server = await startServer(env);
  try {
    await openApp(page, `${server.url}/app/frame?symbolId=stock:NVDA`);
    await expect(frameScreen(page).bestEcho).toBeVisible();
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      addEventListener('touchend', () => counter.count++, true);
      return counter;
    });
    const sheet = page.getByRole('dialog');
    await button(page, 'Find echoes').tap();
    await button(page, 'Filters').tap();
    await sheet.getByRole('searchbox').tap();
    await page.keyboard.type('cisco');
    await button(page, /^CSCO/).tap();
    for (const [field, year] of Object.entries({ 'From year': '1998', 'To year': '2002' })) {
      await sheet.getByLabel(field).tap();
      await page.keyboard.type(year);
    }
    await button(page, 'Show echoes').tap();

    const best = button(page, /^1\. CSCO/);
    await expect(page.getByText(/^Searched 1 symbol .* 1998–2002$/)).toBeVisible();
    await expect(best).toBeInViewport();
    expect((await taps.jsonValue()).count).toBe(7);
    await expect(button(page, / similar/).filter({ hasNotText: /CSCO.*(199[89]|200[0-2])/ })).toHaveCount(0);
    await best.tap();
    await button(page, 'Open the CSCO chart').tap();
    await expect(page).toHaveURL(/app\/frame\?symbolId=stock%3ACSCO/);
  } finally {
    await server.stop();
  }
});

test('a changed filter starts the list at its top, and its chip is on screen', async ({ page }) => {
  await openApp(page, '/app/frame?symbolId=crypto:BTC');
  await button(page, 'Find echoes').tap();
  await button(page, /^20\. /).scrollIntoViewIfNeeded();
  await button(page, 'Filters').tap();
  await page.getByRole('radio', { name: 'Stocks' }).tap();
  await page.getByRole('checkbox', { name: 'Earlier only' }).tap();
  await expectAccessible(page);
  await button(page, 'Show echoes').tap();
  for (const name of ['Remove Stocks', 'Remove Earlier only', /^1\. /])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
});

test('length, horizon, sort and filters survive Back, a restart and another symbol, until a reset', async ({
  page,
}) => {
  const searched = async () => {
    await button(page, 'Find echoes').tap();
    await page.waitForURL(/app\/matches/);
    return Object.fromEntries(new URL(page.url()).searchParams);
  };
  const chosen = { length: '41', horizon: '10', sort: 'date', scope: 'stock' };
  await openApp(page, '/app/frame?symbolId=crypto:BTC');
  await frameScreen(page).handle('start').press('ArrowLeft');
  await page.getByRole('radio', { name: /^10/ }).tap();
  await searched();
  await page.getByRole('radio', { name: 'Date' }).tap();
  await button(page, /^Filters/).tap();
  await page.getByRole('radio', { name: 'Stocks' }).tap();
  await button(page, 'Show echoes').tap();

  await goBack(page);
  await button(page, 'One candle earlier').tap();
  expect(await searched()).toMatchObject(chosen);

  await page.goto('/app/frame?symbolId=stock:AAPL');
  expect(await searched()).toMatchObject({ ...chosen, symbolId: 'stock:AAPL' });

  await goBack(page);
  await button(page, /^Reset/).tap();
  await expect(button(page, /^Reset/)).toHaveCount(0);
  const { length, horizon, sort, scope } = await searched();
  expect([length, horizon, sort, scope]).toEqual(['40', '20', undefined, undefined]);
});
