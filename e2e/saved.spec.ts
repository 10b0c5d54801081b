import { scratchFolder, startServer } from '../testing/product';
import { importDays } from '../testing/rising-prices';
import { echoAddress, multiplyWorkspace, saveAs } from '../testing/workspaces';
import { expect, expectAccessible, goBack, openApp, test } from './support/fixtures';

const PREMIUM = { tier: 'premium' } as const;
const isApi = (request) => request.headers()['x-install-id'] !== undefined;
const statistics = (page) => page.getByTestId('statistics');

test('check 7: a workspace opens with its statistics after an offline reload', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, await echoAddress(server.url, 'crypto:BTC'), PREMIUM);
  await saveAs(page, 'Bitcoin <b>idea');
  await expect(statistics(page)).toContainText('Middle half');
  const saved = await statistics(page).allInnerTexts();

  // The page's own files stand in for the installed app. Nothing else gets through.
  await context.route('**', async (route, request) =>
    isApi(request) ? route.abort('internetdisconnected') : route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await page.evaluate(() => localStorage.removeItem('echoes.cache'));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Saved' }).tap();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await expect(page.getByText('Workspaces still open.')).toBeVisible();
  const row = page.getByRole('button', { name: /^Bitcoin <b>idea/ });
  await expect(row).toContainText(/BTC · 1d · saved \d+ \w+ \d{4}.*Pending/);
  await expectAccessible(page);

  await row.tap();
  await expect(statistics(page)).toHaveText(saved, { useInnerText: true });
  await page.reload();
  await expect(statistics(page)).toHaveText(saved, { useInnerText: true });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Export' }).tap();
  await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Download' }).tap()]);
});

test('a workspace is renamed and deleted, for good', async ({ page, server }) => {
  await openApp(page, await echoAddress(server.url, 'stock:AAPL', { ago: 60 }), PREMIUM);
  await saveAs(page, 'First');
  await page.goto('/app/saved');
  await page.getByRole('button', { name: 'Rename First' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Second');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /^Second/ })).toContainText('Played out ▲ 6.7%');
  await page.reload();
  await page.getByRole('button', { name: 'Delete Second' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Save a workspace from any echo')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Save a workspace from any echo')).toBeVisible();
});

test('a workspace saved before a split shows the right move after it', async ({ page }) => {
  const env = { DATA_DIR: scratchFolder() };
  const close = (day) => 400 + day / 5 + 30 * Math.sin(day / 9) + 9 * Math.sin(day / 2.3);
  await importDays(env, 500, 'MADEUP', close);
  const server = await startServer(env);
  try {
    const address = await echoAddress(server.url, 'crypto:MADEUP');
    await openApp(page, address, PREMIUM);
    await saveAs(page, 'Before the split');

    await importDays(env, 530, 'MADEUP', (day) => close(day) / 4);
    await expect.poll(() => echoAddress(server.url, 'crypto:MADEUP')).not.toBe(address);
    await page.goto(`${server.url}/app/saved`);
    const move = (close(520) / close(500) - 1) * 100;
    const shown = `${move > 0 ? '▲' : '▼'} ${Math.abs(move).toFixed(1)}%`;
    await page
      .getByRole('button', { name: /^Before the split/ })
      .filter({ hasText: `Played out ${shown}` })
      .tap();
    await expect(page.getByTestId('realised').first()).toContainText(shown);
  } finally {
    await server.stop();
  }
});

test('500 pending workspaces ask only about the rows in view, and keep their place', async ({
  page,
  server,
}) => {
  await openApp(page, await echoAddress(server.url, 'crypto:BTC'), PREMIUM);
  await saveAs(page, 'Original');
  const symbolIds = Array.from({ length: 500 }, (_, i) => `stock:NONE${i}`);
  await multiplyWorkspace(page, 500, symbolIds);
  const asked = [];
  page.on('request', (request) => request.url().includes('/candles') && asked.push(request.url()));
  await page.goto('/app/saved');
  await expect(page.getByRole('button', { name: /^Copy 5\D/ })).toContainText('could not be checked');

  await page.mouse.move(200, 400);
  const last = page.getByRole('button', { name: /^Copy 499/ });
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(last).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(last).toContainText('could not be checked');

  await last.tap();
  await goBack(page);
  await expect(last).toBeInViewport();
  expect(asked.length).toBeLessThan(100);
});
