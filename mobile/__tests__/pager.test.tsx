import { act, screen } from '@testing-library/react-native';
import { fakeMatches } from '../../testing/fake-server';
import { launchApp, press } from './support/app';
import { addressOf, heading } from './support/echo';
import { deliverEvent, nativePager, swipe } from './support/nativePager';

jest.mock('react-native-pager-view/lib/commonjs/PagerViewNativeComponent', () => {
  const { NativePager, commands } = require('./support/nativePager');
  return { __esModule: true, default: NativePager, Commands: commands };
});

const position = () => Number(/\d+/.exec(screen.getByText(/^Echo \d+ of/).props.children)[0]);

/** Lets every waiting event through, and gives each echo that the page showed on the way. */
async function settle() {
  const shown = new Set([position()]);
  while (await act(async () => deliverEvent())) shown.add(position());
  expect(nativePager.page + 1).toBe(position());
  return [...shown];
}

beforeEach(async () => {
  await launchApp({ at: addressOf('echo', { matchId: fakeMatches(40, 20)[2].id }) });
  await heading('Echo 3 of 8');
  expect(await settle()).toEqual([3]);
});

it('follows swipes, and draws only the neighbouring pages', async () => {
  swipe(1);
  expect(await settle()).toEqual([3, 4]);
  expect(screen.getAllByLabelText(/^Chart of/, { includeHiddenElements: true })).toHaveLength(3);
  for (let i = 0; i < 4; i++) swipe(-1);
  expect(await settle()).toEqual([4, 3, 2, 1]);
  expect(screen.getByRole('button', { name: 'Previous echo' })).toBeDisabled();
});

it('lets no late report undo a quick tap', async () => {
  await press('Next echo');
  await press('Next echo');
  expect(await settle()).toEqual([5]);
});

it('follows a swipe to a page that was set and left again at once', async () => {
  await press('Next echo');
  await press('Previous echo');
  expect(await settle()).toEqual([3]);
  swipe(1);
  expect(await settle()).toEqual([3, 4]);
});

it('keeps its page when the other chart is chosen', async () => {
  await press('Next echo');
  await press('Candles', 'radio');
  expect(await settle()).toEqual([4]);
  swipe(1);
  expect(await settle()).toEqual([4, 5]);
});
