import { HOUR_MS } from '@echoes/core';
import { FAKE_CANDLES } from '../testing/fake-server';
import { scratchFolder, startServer } from '../testing/product';
import { dayT, importDays, risingClose } from '../testing/rising-prices';
import { alertsOf, createAlert, installIdOf } from './support/alerts';
import { expect, expectAccessible, goBack, openApp, serveFakes, test } from './support/fixtures';
import { returnToApp, watchNotifications } from './support/notifications';

test('check 8: a free user with an active alert gets the upgrade prompt, and no second alert', async ({
  page,
}) => {
  const notifications = await watchNotifications(page);
  await openApp(page, '/app/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expectAccessible(page);
  expect(notifications.prompts).toBe(0);
  await createAlert(page, 'BTC');
  await page.getByRole('button', { name: 'New alert' }).tap();
  await expect(page.getByText('The free plan has one active alert')).toBeVisible();
  expect(await alertsOf(page, await installIdOf(page))).toHaveLength(1);

  await goBack(page);
  await page.getByRole('switch').tap();
  await expect(page.getByText('Paused')).toBeVisible();
  await createAlert(page, 'AAPL');
  expect(notifications.prompts).toBe(1);
});

test('check 9: a bullish projection notifies once, and a second within 24 hours sends nothing', async ({
  page,
}) => {
  const notifications = await watchNotifications(page);
  const { alerts } = await serveFakes(page);
  await openApp(page, '/app/alerts');
  await createAlert(page, 'BTC', { direction: 'Bullish', strength: 75 });
  const [startT, endT] = [FAKE_CANDLES.at(-40).t, FAKE_CANDLES.at(-1).t];
  const window = { symbolId: 'crypto:BTC', timeframe: '1d', startT, endT, length: 40, horizon: 20 } as const;
  const once = [{ title: 'BTC 1d: bullish pattern', body: '14 of 20 similar setups rose; usually 57%' }];

  alerts.project(window, { upPct: 70, strength: 80 });
  await returnToApp(page);
  expect(notifications.shown).toEqual(once);
  await expectAccessible(page);

  alerts.project(window, { upPct: 70, strength: 80, now: Date.now() + 23 * HOUR_MS });
  await page.reload();
  await returnToApp(page);
  await expect(page.getByText(once[0].body)).toHaveCount(1);
  expect(notifications.shown).toEqual(once);
});

test('check 10: with notifications denied, Alerts shows a banner that leads to settings', async ({
  page,
}) => {
  await watchNotifications(page, 'denied');
  await openApp(page, '/app/alerts');
  await createAlert(page, 'BTC');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open settings' }).tap();
  await expect(page.getByText("open the site's settings")).toBeVisible();
});

test('imported candles bring one notification for each alert, and a tap opens its Echo', async ({ page }) => {
  const settings = { DATA_DIR: scratchFolder() };
  await importDays(settings, 1500);
  const server = await startServer(settings);
  const notifications = await watchNotifications(page);
  const window = { startT: dayT(1461), endT: dayT(1500), length: 40, horizon: 10 };
  const query = new URLSearchParams({ symbolId: 'crypto:RISE', timeframe: '1d', ...window });
  await openApp(page, `${server.url}/app/echo?${query}`, { tier: 'premium' });
  await page.getByRole('button', { name: 'Add alert' }).tap();
  await page.getByRole('button', { name: 'Alert on' }).tap({ timeout: 30_000 });
  await createAlert(page, 'RISE', { direction: 'Bullish', strength: 75 });
  const titlesAfterImport = async (lastDay, count) => {
    await importDays(settings, lastDay);
    await expect(async () => {
      await returnToApp(page);
      expect(notifications.shown).toHaveLength(count);
    }).toPass();
    return notifications.shown.map(({ title }) => title);
  };

  const bullish = 'RISE 1d: bullish pattern';
  expect(await titlesAfterImport(1501, 1)).toEqual([bullish]);
  const move = `${(100 * (risingClose(1510) / risingClose(1500) - 1)).toFixed(1)}%`;
  expect(await titlesAfterImport(1510, 2)).toEqual([bullish, `RISE 1d played out: ▲\u00a0${move}`]);

  await notifications.tapLast();
  await expect(page).toHaveURL(new RegExp(`/app/echo.*endT=${window.endT}`));
  await expect(page.getByRole('heading', { name: /^Echo 1/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add alert' })).toHaveCount(0);
  await server.stop();
});

test('the server is told when Premium ends, and renewing wakes the alert that this paused', async ({
  page,
}) => {
  await openApp(page, '/app/alerts', { tier: 'premium' });
  await createAlert(page, 'BTC');
  await createAlert(page, 'AAPL');
  const installId = await installIdOf(page);
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  await page.evaluate((expiry) => {
    const record = localStorage.getItem('echoes.billing');
    localStorage.setItem('echoes.billing', record.replace(/"expiresAt":[^,}]+/, `"expiresAt":"${expiry}"`));
  }, expiresAt);
  await page.reload();
  const held = () => expect.poll(() => alertsOf(page, installId));
  await held().toMatchObject([{ pauseAt: null }, { active: true, pauseAt: expiresAt }]);

  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await page.reload();
  await expect(page.getByText('Paused until you have Premium')).toBeVisible();
  await page.getByRole('button', { name: 'New alert' }).tap();
  await page.getByRole('button', { name: 'Get Premium for a month' }).tap();
  await held().toMatchObject([{ active: true }, { active: true }]);
});

test('with the server out of reach, alerts are listed and a change is shown as unconfirmed', async ({
  page,
}) => {
  await openApp(page, '/app/alerts');
  await createAlert(page, 'BTC');
  await page.route(/:\d+\/(alerts|events)/, (route) => route.abort());
  await page.reload();
  await page.getByRole('switch').press('Enter');
  await expect(page.getByText('No answer from the server.')).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a second tab does not bring back an alert that the first deleted', async ({ page, context }) => {
  await openApp(page, '/app/alerts', { tier: 'premium' });
  await createAlert(page, 'BTC');
  await createAlert(page, 'AAPL');
  const other = await context.newPage();
  await other.goto('/app/alerts');
  await expect(other.getByRole('switch')).toHaveCount(2);

  await page.getByRole('button', { name: 'Delete BTC' }).tap();
  await page.getByRole('button', { name: 'Delete alert' }).tap();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await returnToApp(other);
  await expect(other.getByRole('switch')).toHaveCount(1);
  expect(await alertsOf(page, await installIdOf(page))).toMatchObject([{ symbolId: 'stock:AAPL' }]);
});
