import { screen } from '@testing-library/react-native';
import { queryCache } from '@/services/queryCache';
import { launchApp, press } from './support/app';

const CRASHED = "This screen couldn't be shown";

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

it('leads back from a screen that crashes', async () => {
  queryCache.setQueryData(['plans'], '<html>');
  await launchApp({ at: 'app/settings' });
  await press('See Premium');
  await screen.findByText(CRASHED);
  await press('Back');
  expect(screen.getByText('Free plan')).toBeVisible();
});

it('tries a crashed screen again without the answer that it held', async () => {
  queryCache.setQueryData(['plans'], '<html>');
  await launchApp({ at: 'app/premium' });
  await press('Try again');
  expect(await screen.findByText('Get Premium for a month')).toBeVisible();
});

it('keeps the other tabs working when one crashes', async () => {
  queryCache.setQueryData(['symbols', ''], { symbols: '<html>' });
  await launchApp();
  await screen.findByText(CRASHED);
  await press('Settings', 'tab');
  expect(screen.getByText('Free plan')).toBeVisible();
});
