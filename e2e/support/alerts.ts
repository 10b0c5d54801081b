import { expect, type Page } from '@playwright/test';

/** Fills in the projection form, from the Alerts tab. The first alert also starts the server's database. */
export async function createAlert(page: Page, ticker: string, { direction = 'Either', strength = 90 } = {}) {
  await page.getByRole('button', { name: 'New alert' }).tap();
  await page.getByRole('searchbox').fill(ticker);
  await page.getByRole('button', { name: ticker }).tap();
  await page.getByRole('radio', { name: direction }).tap();
  await page.getByLabel('Minimum strength').fill(`${strength}`);
  await page.getByRole('button', { name: 'Create alert' }).tap();
  await expect(page.getByRole('switch', { name: `${ticker} 1d, Projection` })).toBeChecked({
    timeout: 30_000,
  });
  await expect(page).toHaveURL(/\/app\/alerts$/);
}

export const installIdOf = (page: Page) => page.evaluate(() => localStorage.getItem('echoes.installId'));

/** What the real server holds for a device. */
export async function alertsOf(page: Page, installId: string) {
  const response = await page.request.get('/alerts', { headers: { 'X-Install-Id': installId } });
  return (await response.json()).alerts;
}
