import { expect, type Page } from '@playwright/test';

/**
 * Stands in for the browser's notifications, whose prompt and banners a test cannot tap.
 * The user gives `answer` to the prompt, and the browser remembers it across reloads.
 */
export async function watchNotifications(page: Page, answer: NotificationPermission = 'granted') {
  const seen = { shown: [] as { title: string; body: string }[], prompts: 0 };
  const context = page.context();
  await context.exposeFunction('onShown', (notification) => seen.shown.push(notification));
  await context.exposeFunction('onPrompt', () => (seen.prompts += 1));
  await context.addInitScript((given) => {
    globalThis.Notification = class {
      static get permission() {
        return localStorage.getItem('permission') ?? 'default';
      }
      static async requestPermission() {
        await globalThis.onPrompt();
        localStorage.setItem('permission', given);
        return given;
      }
      constructor(title, { body }) {
        globalThis.lastNotification = this;
        globalThis.onShown({ title, body });
      }
      close() {}
    };
  }, answer);
  return Object.assign(seen, { tapLast: () => page.evaluate(() => globalThis.lastNotification.onclick()) });
}

/** Runs in the page. */
export function leaveAndReturn() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

/** Returns to the app, and waits for the sync that this starts. It asks for the alerts after the events. */
export async function returnToApp(page: Page) {
  let begun = false;
  const synced = page.waitForRequest('**/events').then(() => {
    begun = true;
    return page.waitForResponse((response) => new URL(response.url()).pathname === '/alerts');
  });
  // Nothing starts while the app is loading, or while a sync is under way.
  await expect.poll(async () => begun || page.evaluate(leaveAndReturn)).toBe(true);
  await synced;
}
