import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { serverWith } from './support/alerts';
import { launchApp, press } from './support/app';
import { ECHO_ADDRESS, saveEndingAt } from './support/workspaces';

/** How long UIKit takes to slide a screen away or to fade a sheet out. */
const mockTransition = { ms: 500, endsAt: 0 };

// As in RCTModalHostViewComponentView, iOS is asked once to present a modal. This one refuses during a transition.
// On Android, Back reaches an open modal as `onRequestClose`, and nothing under it.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useState } = require('react');
  function Modal(props) {
    const [presented] = useState(() => process.env.EXPO_OS !== 'ios' || Date.now() >= mockTransition.endsAt);
    useEffect(() => () => void (mockTransition.endsAt = Date.now() + mockTransition.ms), []);
    return presented && createElement('Modal', { ...props, testID: 'sheet' });
  }
  return { __esModule: true, default: Modal };
});

beforeEach(() => (mockTransition.endsAt = 0));

const MATCHES_ADDRESS = ECHO_ADDRESS.replace('echo', 'matches');
const pressSystemBack = () => act(async () => fireEvent(screen.getByTestId('sheet'), 'requestClose'));

it.each([
  ['Save, Premium', 'Save workspace'],
  ['Export, Premium', 'Export this echo'],
])('opens the sheet of "%s" once the Paywall has closed', async (button, title) => {
  await launchApp({ at: ECHO_ADDRESS });
  await press(button);
  await screen.findByText('Get Premium for a month');
  mockTransition.endsAt = Date.now() + mockTransition.ms;
  await press('Get Premium for a month');
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('brings the disclaimer back once the sheet of a deletion has closed', async () => {
  await launchApp({ at: 'app/settings' });
  await press('Request data deletion');
  await press('Delete my data');
  expect(await screen.findByText('I understand')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it.each([
    ['Go to a date', 'app/frame?symbolId=crypto:BTC'],
    ['Filters', MATCHES_ADDRESS],
    ['Share these echoes', MATCHES_ADDRESS],
    ['How to read the chart', ECHO_ADDRESS],
    ['Save', ECHO_ADDRESS],
    ['Export', ECHO_ADDRESS],
    ['Rename Kept', 'app/saved'],
    ['Delete Kept', 'app/saved'],
    ['Delete BTC', 'app/alerts'],
    ['Request data deletion', 'app/settings'],
    ['Read the disclaimer', 'app/settings'],
  ])('closes the sheet of "%s" on Back, and nothing else', async (button, at) => {
    const name = new RegExp(`^${button}`);
    await saveEndingAt(599, 'Kept');
    await launchApp({ at, tier: 'premium', server: await serverWith({}) });
    await press(name);
    await pressSystemBack();
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not take Back for accepting the first disclaimer', async () => {
    await launchApp({ firstLaunch: true });
    await pressSystemBack();
    expect(screen.getByText('I understand')).toBeOnTheScreen();
  });
}
