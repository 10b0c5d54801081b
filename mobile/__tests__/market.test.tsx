import { act, fireEvent, screen } from '@testing-library/react-native';
import { usePreferences } from '@/services/preferences';
import { launchApp, press, setOnline } from './support/app';

const type = (text) => fireEvent.changeText(screen.getByLabelText('Search by ticker or name'), text);

it('shows the disclaimer on first launch and stores when it was accepted', async () => {
  await launchApp({ firstLaunch: true });
  await press('I understand');
  expect(screen.queryByText('I understand')).toBeNull();
  expect(Date.parse(usePreferences.getState().disclaimerAcceptedAt)).toBeLessThanOrEqual(Date.now());
  expect(await screen.findByText('Popular coins')).toBeOnTheScreen();
});

it('searches 300 ms after typing stops', async () => {
  const server = await launchApp();
  await screen.findByText('Bitcoin');
  const searches = () => server.requests.filter(({ query }) => query?.q).map(({ query }) => query.q);
  type('ap');
  await act(() => jest.advanceTimersByTimeAsync(200));
  type('apple');
  await act(() => jest.advanceTimersByTimeAsync(299));
  expect(searches()).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(searches()).toEqual(['apple']);

  type('zzz');
  expect(await screen.findByText('No symbols found')).toBeOnTheScreen();
});

it('shows a slow search as loading, and not under the last answer', async () => {
  const server = await launchApp();
  await screen.findByText('Bitcoin');
  server.routes['GET /symbols'] = () => new Promise(() => {});
  type('apple');
  await screen.findByLabelText('Loading');
  expect(screen.queryByText('Bitcoin')).toBeNull();
});

it('shows only recent symbols while offline', async () => {
  await launchApp();
  await press(/Apple/);
  await press('Back');
  await setOnline(false);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Apple')).toBeOnTheScreen();
  expect(screen.queryByText('Bitcoin')).toBeNull();
});
