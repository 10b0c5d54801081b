import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { seedVisitor, type Visitor } from '../../testing/browser';
import { createFakeServer } from '../../testing/fake-server';
import { startServer, type RunningServer } from '../../testing/product';

export { expect };

export const test = base.extend<{ guard: void }, { server: RunningServer }>({
  /** The real server on the starter archive. */
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),

  /** Fails any test whose page throws, or calls a host other than the one that served it. */
  guard: [
    async ({ context }, use) => {
      const faults = [];
      const isOurs = (url: URL) => url.hostname === '127.0.0.1' || ['data:', 'blob:'].includes(url.protocol);
      await context.route(
        (url) => !isOurs(url),
        (route) => route.abort(),
      );
      context.on('request', (request) => {
        if (!isOurs(new URL(request.url()))) faults.push(`Request to ${request.url()}`);
      });
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app as a user who has accepted the disclaimer. */
export async function openApp(page: Page, address = '/', visitor: Visitor = {}) {
  await seedVisitor(page, visitor);
  await page.goto(address);
}

export const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).tap();

/** Answers this page's API calls from the fake server. The app itself still comes from the real one. */
export async function serveFakes(page: Page) {
  const server = createFakeServer();
  await page.route(
    (url) => Object.keys(server.routes).some((key) => key.endsWith(` /${url.pathname.split('/')[1]}`)),
    async (route, request) => {
      const url = new URL(request.url());
      const { status, body } = await server.answer({
        method: request.method(),
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        body: request.postDataJSON(),
      });
      await route.fulfill({ status, json: body });
    },
  );
  return server;
}

export async function expectAccessible(page: Page) {
  // react-native-web gives a sheet its role only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`),
  ).toEqual([]);
}
