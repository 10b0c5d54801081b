import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@echoes/core';
import { runEchoes, scratchFolder, startServer } from '../testing/product';
import { dayT, risingClose } from '../testing/rising-prices';
import { echoAddress, saveAs } from '../testing/workspaces';
import { expect, goBack, openApp, test as base } from './support/fixtures';
import { leaveAndReturn } from './support/notifications';

// The starter archive has no hours, so this server has made-up ones beside it.
const test = base.extend({
  server: [
    async ({}, use) => {
      const [folder, DATA_DIR] = [scratchFolder(), scratchFolder()];
      const rows = Array.from(
        { length: 2000 },
        (_, hour) => `${dayT(0) + hour * HOUR_MS},${risingClose(hour)}`,
      );
      writeFileSync(join(folder, 'HOUR-USD.csv'), ['time,close', ...rows, ''].join('\n'));
      expect(await runEchoes(['import', folder, '--starter'], { DATA_DIR })).toMatchObject({ exitCode: 0 });
      const server = await startServer({ DATA_DIR });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

const FRAME = '/app/frame?symbolId=crypto:HOUR';
const timeframe = (page, name) => page.getByRole('radio', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

function changeBilling(page, change) {
  return page.evaluate((change) => {
    const record = JSON.parse(localStorage.getItem('echoes.billing'));
    localStorage.setItem(
      'echoes.billing',
      JSON.stringify({ ...record, state: { ...record.state, ...change } }),
    );
  }, change);
}

for (const [symbolId, frame, word] of [
  ['crypto:HOUR', '1h', 'hourly'],
  ['crypto:HOUR', '4h', 'four-hour'],
  ['stock:SPX', '1w', 'weekly'],
]) {
  test(`Premium opens ${frame} through Frame, Matches and Echo`, async ({ page }) => {
    await openApp(page, `/app/frame?symbolId=${symbolId}`, { tier: 'premium' });
    const searched = page.waitForResponse(
      (response) =>
        response.url().endsWith('/match') && response.request().postDataJSON().timeframe === frame,
    );
    await timeframe(page, frame).tap();
    await expect(timeframe(page, frame)).toBeChecked();
    await button(page, 'Find echoes').tap();
    const [best] = (await (await searched).json()).matches;
    expect(best.id).toContain(`:${frame}:`);
    await page.getByRole('button', { name: new RegExp(`^1\\. ${best.ticker}`) }).tap();
    await expect(page.getByRole('heading', { name: /^Echo 1 of/ })).toBeVisible();
    await expect(page.getByText(`40 ${word} candles to`)).toBeVisible();
  });
}

test('a refused purchase changes nothing, and the next one opens the timeframe', async ({ page }) => {
  await openApp(page, FRAME);
  await changeBilling(page, { refusing: true });
  await timeframe(page, '4h, Premium').tap();
  await button(page, 'Get Premium for a month').tap();
  await expect(page.getByText('did not go through')).toBeVisible();
  await goBack(page);
  await expect(timeframe(page, '1d')).toBeChecked();

  await changeBilling(page, { refusing: false });
  await timeframe(page, '1h, Premium').tap();
  await button(page, 'Get Premium for a month').tap();
  await expect(timeframe(page, '1h')).toBeChecked();
});

test('a lapse locks the timeframes again, and leaves workspaces read-only', async ({ page, server }) => {
  const hourly = await echoAddress(server.url, 'crypto:HOUR', { timeframe: '1h' });
  await openApp(page, hourly, { tier: 'premium' });
  await saveAs(page, 'Hourly');
  await page.goto(`${FRAME}&timeframe=1h`);
  await expect(timeframe(page, '1h')).toBeChecked();

  // The app learns of the lapse when it returns to the foreground.
  await changeBilling(page, {
    entitlement: { premium: false, productId: 'premium.monthly', expiresAt: null },
  });
  await page.evaluate(leaveAndReturn);
  await expect(timeframe(page, '1d')).toBeChecked();
  await expect(timeframe(page, '1h, Premium')).not.toBeChecked();

  await page.goto(hourly);
  await expect(page.getByText('1h candles are part of Premium')).toBeVisible();

  await page.goto('/app/saved');
  await expect(page.getByText('Read-only since Premium ended')).toBeVisible();
  await expect(button(page, 'Rename Hourly, Premium')).toBeVisible();
  await page.getByRole('button', { name: /^Hourly/ }).tap();
  await expect(page.getByText('40 hourly candles to')).toBeVisible();
  await button(page, 'Export, Premium').tap();
  await button(page, 'Get Premium for a month').tap();
  await expect(page.getByRole('heading', { name: 'Export this echo' })).toBeVisible();
});
