import { expect, expectAccessible, goBack, openApp, test } from './support/fixtures';

test('the disclaimer is shown once', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Similarity is not a prediction')).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).tap();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Popular coins' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'I understand' })).toHaveCount(0);
});

test('Market names the starter archive and finds symbols by name', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('echoes import')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('apple');
  await expect(page.getByRole('button', { name: /Bitcoin/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /AAPL/ })).toBeVisible();
  await page.getByRole('searchbox').fill('<b>zzz');
  await expect(page.getByText('No symbols found')).toBeVisible();
});

test('offline, Market shows a banner and only recent symbols', async ({ page, context }) => {
  await openApp(page);
  await page.getByRole('button', { name: /Bitcoin/ }).tap();
  await goBack(page);
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: /Bitcoin/ })).toHaveCount(1);
  await expect(page.getByRole('button', { name: /AAPL/ })).toHaveCount(0);
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /AAPL/ })).toBeVisible();
});

test('a starred symbol has its figures after a restart, and they are those of the search that it opens', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('searchbox').fill('apple');
  await page.getByRole('checkbox', { name: 'Watch AAPL' }).tap();
  await expectAccessible(page);
  await page.reload();
  const rows = page.getByRole('button', { name: /^AAPL.*Best echo/ });
  await expect(rows).toHaveCount(2);
  const [, similarity, rose] = /Best echo (\S+) · (\d+) of 20/.exec(await rows.first().innerText());
  await rows.first().tap();
  await page.getByRole('button', { name: 'Find echoes' }).tap();
  await expect(page.getByText(`(${rose} of 20)`)).toBeVisible();
  await expect(page.getByRole('button', { name: /^1\. / })).toContainText(similarity);
});
