import { dragByTouch, straightLine } from '../testing/browser';
import { expect, expectAccessible, goBack, openApp, test } from './support/fixtures';

const searchButton = (page) => page.getByRole('button', { name: /^Search/ });
const rows = (page) => page.getByRole('button', { name: /% similar/ });

/** Draws through shares of the canvas. */
async function draw(page, corners, steps = 15) {
  const box = await page.getByRole('img', { name: /Drawing canvas/ }).boundingBox();
  const points = corners.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  await dragByTouch(
    page,
    points.slice(1).flatMap((to, i) => straightLine(points[i], to, steps)),
  );
}

const VALLEY = [
  [0.1, 0.1],
  [0.5, 0.9],
  [0.9, 0.1],
];

test('a stroke drawn by touch is found in history, and opens as an echo', async ({ page }) => {
  await openApp(page, '/app/shapes', { tier: 'premium' });
  await expect(page.getByText('Unlimited searches')).toBeVisible();
  await draw(page, VALLEY);
  await page.getByRole('radio', { name: 'History' }).tap();
  await expectAccessible(page);
  const sent = page.waitForRequest('**/shape');
  await searchButton(page).tap();
  const { points } = (await sent).postDataJSON();
  expect(points).toHaveLength(64);
  expect(points[32]).toBeLessThan(Math.min(points[0], points[63]));

  await expect(page.getByText(/rose\s\(\d+\sof\s20\)/)).toBeVisible();
  await expect(page.getByText(/Up\s\d+% · Down\s\d+%/)).toBeVisible();
  await expectAccessible(page);
  await rows(page).nth(2).tap();
  await page.reload();
  await expect(page.getByRole('heading', { name: /Echo 3 of/ })).toBeVisible();
  await expect(page.getByText('Not financial advice')).toBeVisible();
  await expect(page.getByRole('button', { name: /Export/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Save|alert/i })).toHaveCount(0);
});

test('a Today result opens the echoes of that window', async ({ page }) => {
  await openApp(page, '/app/shapes');
  await draw(
    page,
    [
      [0.1, 0.9],
      [0.9, 0.1],
    ],
    30,
  );
  await searchButton(page).tap();
  await expect(rows(page).first()).toContainText(/\d+ candles · \d+% deep/);
  await expect(page.getByText(/^Searched \d+ symbols? · these charts end/)).toBeVisible();
  await rows(page).first().tap();
  await expect(page.getByRole('heading', { name: /Echo 1 of/ })).toBeVisible();
  await expect(page).toHaveURL(/app\/echo\?symbolId=/);
});

test('check 6: a free user has one shape search a day', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 23, 30) });
  await openApp(page, '/app/shapes');
  await expect(page.getByText('1 free search left today')).toBeVisible();
  await page.getByRole('radio', { name: 'Double bottom' }).tap();
  await page.getByRole('radio', { name: 'History' }).tap();
  await searchButton(page).tap();
  await expect(rows(page).first()).toBeVisible();
  await goBack(page);

  await expect(page.getByText('0 free searches left today')).toBeVisible();
  await searchButton(page).tap();
  await expect(page.getByRole('heading', { name: 'Echoes Premium' })).toBeVisible();
  await goBack(page);
  await page.reload();
  await expect(page.getByText('0 free searches left today')).toBeVisible();

  await page.clock.fastForward('31:00');
  await expect(page.getByText('1 free search left today')).toBeVisible();
});

test('a second tab has no free search of its own', async ({ page, context }) => {
  await openApp(page, '/app/shapes');
  const other = await context.newPage();
  await other.goto('/app/shapes');
  await expect(other.getByText('1 free search left today')).toBeVisible();
  await page.getByRole('radio', { name: 'V recovery' }).tap();
  await page.getByRole('radio', { name: 'History' }).tap();
  await searchButton(page).tap();
  await expect(other.getByText('0 free searches left today')).toBeVisible();
});

test('a bad stroke, no results, a failed call and being offline spend nothing', async ({ page, context }) => {
  await openApp(page, '/app/shapes');
  await draw(page, VALLEY, 4);
  await expect(page.getByText('Draw a longer shape')).toBeVisible();
  await draw(
    page,
    [
      [0.1, 0.5],
      [0.9, 0.5],
    ],
    30,
  );
  await expect(page.getByText('That shape is flat')).toBeVisible();
  await expect(searchButton(page)).toBeDisabled();

  await draw(
    page,
    Array.from({ length: 25 }, (_, i) => [0.05 + i * 0.0375, i % 2 ? 0.1 : 0.9]),
    2,
  );
  await searchButton(page).tap();
  await expect(page.getByText('No charts trace this shape closely')).toBeVisible();

  await page.route('**/shape', (route) => route.abort());
  await page.getByRole('radio', { name: 'V recovery' }).tap();
  await searchButton(page).tap();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText(/You're offline/);
  await expect(page.getByText('1 free search left today')).toBeVisible();
});

test('a preset can be picked with the space bar', async ({ page }) => {
  await openApp(page, '/app/shapes');
  await page.getByRole('radio', { name: 'Double top' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Double top' })).toBeChecked();
});
