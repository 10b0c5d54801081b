import manifest from '../mobile/app.json' with { type: 'json' };
import { alertsOf, createAlert, installIdOf } from './support/alerts';
import { expect, expectAccessible, goBack, openApp, test } from './support/fixtures';

test('Settings shows the version, and keeps the theme across launches', async ({ page }) => {
  await openApp(page, '/app/settings');
  await expect(page.getByText(`Version ${manifest.expo.version}`)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Light' }).tap();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expectAccessible(page);
});

test("the store's page opens only on the user's tap", async ({ page }) => {
  // Leaving is cancelled before any request is made.
  await page.addInitScript(() => {
    globalThis.departures = [];
    globalThis.navigation.addEventListener('navigate', (event) => {
      if (new URL(event.destination.url).origin === location.origin) return;
      globalThis.departures.push(event.destination.url);
      event.preventDefault();
    });
  });
  const departures = () => page.evaluate(() => globalThis.departures);
  await openApp(page, '/app/settings', { tier: 'premium' });
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await expect(page.getByText('Premium is restored.')).toBeVisible();
  expect(await departures()).toEqual([]);
  await page.getByRole('button', { name: 'Manage subscription' }).tap();
  await expect.poll(departures).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('a second tab keeps neither the old id nor the recent symbols after a deletion', async ({
  page,
  context,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: /Bitcoin/ }).tap();
  await goBack(page);
  const oldId = await installIdOf(page);

  const other = await context.newPage();
  await other.goto('/app/settings');
  await other.getByRole('button', { name: 'Request data deletion' }).tap();
  await other.getByRole('button', { name: 'Delete my data' }).tap();
  await expect(other.getByText('Your data has been deleted')).toBeVisible();

  await page.getByRole('button', { name: 'I understand' }).tap();
  await expect(page.getByRole('heading', { name: 'Recent' })).toHaveCount(0);
  const asked = page.waitForRequest('**/symbols?q=apple');
  await page.getByRole('searchbox').fill('apple');
  expect((await asked).headers()['x-install-id']).not.toBe(oldId);
});

test('deletion erases the server and the device, once the server confirms it', async ({ page }) => {
  await openApp(page, '/', { tier: 'premium' });
  await page.getByRole('button', { name: /Bitcoin/ }).tap();
  await goBack(page);
  await page.getByRole('tab', { name: 'Alerts' }).tap();
  await createAlert(page, 'BTC');
  const installId = await installIdOf(page);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Request data deletion' }).tap();
  await page.route('**/deletion', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Delete my data' }).tap();
  await expect(page.getByText('The server did not confirm the deletion')).toBeVisible();
  expect(await alertsOf(page, installId)).toHaveLength(1);
  expect(await stored()).toContain('BTC');

  await page.getByRole('button', { name: 'Delete my data' }).tap();
  await page.getByRole('button', { name: 'I understand' }).tap();
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`BTC|${installId}`));
  await page.getByRole('tab', { name: 'Alerts' }).tap();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  expect(await alertsOf(page, installId)).toEqual([]);
  expect(await alertsOf(page, await installIdOf(page))).toEqual([]);
  expect(await stored()).toContain('premium.monthly');
});
