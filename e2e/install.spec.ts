import { cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../testing/browser';
import { freePort, scratchFolder, startServer } from '../testing/product';
import { echoAddress, saveAs } from '../testing/workspaces';
import { expect, openApp, test } from './support/fixtures';
import { leaveAndReturn } from './support/notifications';

test.use({ serviceWorkers: 'allow' });

const whenInstalled = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

test('Chromium finds the app installable', async ({ server }) => {
  // It installs nothing from a private window, which is what other tests run in.
  const profile = await chromium.launchPersistentContext(scratchFolder(), chromiumOptions());
  const page = await profile.newPage();
  const devtools = await profile.newCDPSession(page);
  const obstaclesAt = async (path) => {
    await page.goto(server.url + path);
    return (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors;
  };
  expect(await obstaclesAt('/health')).not.toEqual([]);
  expect(await obstaclesAt('/')).toEqual([]);
  await profile.close();
});

test('with the server stopped, a reload opens the app and a saved workspace', async ({ page }) => {
  const server = await startServer();
  await openApp(page, await echoAddress(server.url, 'crypto:BTC'), { tier: 'premium' });
  await whenInstalled(page);
  await page.reload();
  await saveAs(page, 'Kept');
  await page.goto(`${server.url}/app/saved`);
  await server.stop();

  await page.reload();
  await page.getByRole('button', { name: /^Kept/ }).tap();
  await expect(page.getByText('Not financial advice')).toBeVisible();
  const cached = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => !/\.\w+$/.test(path))).toEqual([]);
});

test('a new release is taken up by itself', async ({ page }) => {
  const folder = scratchFolder();
  for (const part of ['dist', 'package.json']) cpSync(part, join(folder, part), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = { PORT: String(await freePort()) };
  const serve = () => startServer(env, [join(folder, 'dist/server/echoes.js'), 'serve']);
  const edit = (name, from, to) => {
    const file = join(folder, 'dist/web', name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
    for (const packed of ['gz', 'br']) rmSync(`${file}.${packed}`);
  };

  let server = await serve();
  await openApp(page, `${server.url}/app/settings`);
  await whenInstalled(page);
  await page.getByRole('radio', { name: 'Light' }).tap();
  await server.stop();
  edit('index.html', '<body>', '<body data-release="next">');
  edit('service-worker.js', /index\.html",revision:"/, '$&next');
  server = await serve();

  await page.evaluate(leaveAndReturn);
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await server.stop();
});
