import { dragByTouch, enlargeText, straightLine } from '../testing/browser';
import { createAlert } from './support/alerts';
import { expect, openApp, serveFakes, test } from './support/fixtures';
import { watchNotifications } from './support/notifications';

const WHOLE = { ratio: 0.99 };

/** How many lines the first word of an element's text takes. */
const linesOfFirstWord = (locator) =>
  locator.evaluate(({ firstChild }) => {
    const range = new Range();
    range.setStart(firstChild, 0);
    range.setEnd(firstChild, firstChild.data.split(' ')[0].length);
    return range.getClientRects().length;
  });

test.describe('on a small phone with large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => enlargeText(page));

  test('every tab shows its whole name', async ({ page }) => {
    await openApp(page);
    for (const name of ['Market', 'Shape Search', 'Saved', 'Alerts', 'Settings']) {
      const label = page.getByRole('tab', { name }).getByText(name, { exact: true });
      await expect(label).toBeInViewport(WHOLE);
      expect(await linesOfFirstWord(label)).toBe(1);
    }
  });

  test('Shape Search shows a preset and why a stroke was refused', async ({ page }) => {
    await openApp(page, '/app/shapes');
    await expect(page.getByRole('radio', { name: 'Double bottom' })).toBeInViewport(WHOLE);
    const { x, y } = await page.getByRole('img', { name: /Drawing canvas/ }).boundingBox();
    await dragByTouch(page, straightLine({ x: x + 20, y: y + 20 }, { x: x + 90, y: y + 90 }, 5));
    await expect(page.getByText('Draw a longer shape')).toBeInViewport(WHOLE);
  });

  test("the alert form's errors come into view", async ({ page }) => {
    await openApp(page, '/app/new-alert');
    await page.getByLabel('Minimum strength').fill('80');
    await page.getByRole('button', { name: 'Create alert' }).tap();
    await expect(page.getByText('Pick a symbol.')).toBeInViewport(WHOLE);
  });

  test('a message hides no button, and a banner breaks no word', async ({ page }) => {
    await watchNotifications(page, 'denied');
    await serveFakes(page);
    await openApp(page, '/app/alerts');
    await createAlert(page, 'BTC');
    const message = await page.getByText('Alert added.').boundingBox();
    const button = await page.getByRole('button', { name: 'New alert' }).boundingBox();
    expect(message.y + message.height).toBeLessThan(button.y);
    expect(await linesOfFirstWord(page.getByText('Notifications are off'))).toBe(1);
  });
});
