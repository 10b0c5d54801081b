// Drives the web build in Chromium. Shared by the browser tests and benchmarks.
import type { Tier } from '@echoes/core';
import type { LaunchOptions, Page } from '@playwright/test';
import which from 'which';

/** Without the service worker, which would download the whole build in the background of every test. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  serviceWorkers: 'block' as const,
};

export function chromiumOptions(): LaunchOptions {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return { executablePath };
}

export interface Visitor {
  tier?: Tier;
  scheme?: 'dark' | 'light';
}

/** Stores what a user who has accepted the disclaimer would have. Later changes survive a reload. */
export async function seedVisitor(
  page: Page,
  { tier = 'free', scheme = 'dark' }: Visitor = {},
): Promise<void> {
  const state = { scheme, disclaimerAcceptedAt: new Date().toISOString(), recents: [] };
  const entitlement = {
    premium: tier === 'premium',
    productId: tier === 'free' ? null : 'premium.monthly',
    expiresAt: null,
  };
  const stored = {
    'echoes.preferences': { version: 1, state },
    'echoes.billing': { version: 2, state: { entitlement, refusing: false } },
  };
  await page.addInitScript((entries) => {
    if (location.protocol === 'about:') return;
    for (const [key, value] of entries)
      if (!localStorage.getItem(key)) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
}

/** Sets the browser's font size, as a reader with large text has. Call it before loading the app. */
export async function enlargeText(page: Page, scale = 1.5): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

export interface Point {
  x: number;
  y: number;
}

export function straightLine(from: Point, to: Point, steps = 12): Point[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({
    x: from.x + ((to.x - from.x) * i) / steps,
    y: from.y + ((to.y - from.y) * i) / steps,
  }));
}

/** Moves one finger through the points. One that rests before it lifts flings nothing. */
export async function dragByTouch(page: Page, [first, ...rest]: Point[], restMs = 0): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [first] });
  for (const point of rest)
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  if (restMs > 0) await page.waitForTimeout(restMs);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}

export async function dragByMouse(page: Page, [first, ...rest]: Point[]): Promise<void> {
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
}
