import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Profiler } from 'react';
import { Linking, Platform } from 'react-native';
import { EchoesApp } from '@/app/EchoesApp';
import { transport } from '@/services/api/client';
import { grantPremium, lapsePremium } from '@/src/features/premium/billing';
import { cachePersistence } from '@/services/cachePersistence';
import { usePreferences } from '@/services/preferences';
import { queryCache } from '@/services/queryCache';
import { eraseStoredState } from '@/services/storedState';
import { dismissToast } from '@/services/toast';
import { useShapeHistory } from '@/src/features/shapes/usage';
import { createFakeServer } from '../../../testing/fake-server';
import { phone } from './notifications';

// Timers are fake, so waiting costs nothing and none outlives its test.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

afterEach(async () => {
  cleanup();
  queryCache.clear();
  // The persister writes on a timer, and takes no further write until it has.
  await jest.advanceTimersByTimeAsync(2000);
  await cachePersistence.persister.removeClient();
  await eraseStoredState();
  await useShapeHistory.setState({ usage: null });
  dismissToast();
  await AsyncStorage.clear();
  phone.reset();
  onlineManager.setOnline(true);
});

// Text outside a Text is an error on a phone, and nothing to a browser or to the test renderer.
const bareText = new Set();
afterAll(() => expect([...bareText]).toEqual([]));

function noteBareText(node, parent = null) {
  if (typeof node === 'string' && parent !== 'Text') bareText.add(`"${node}" lies bare in a ${parent}.`);
  node?.children?.forEach((child) => noteBareText(child, node.type));
}

/** Starts the whole app against the fake server. `at` is a screen's address, such as "app/alerts". */
export async function launchApp({
  server = createFakeServer(),
  tier = 'free',
  firstLaunch = false,
  at = '',
} = {}) {
  transport.defaults.adapter = async (config) => {
    if (!onlineManager.isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body } = await server.answer({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params,
      body: config.data && JSON.parse(config.data),
    });
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
  if (tier !== 'free') await grantPremium();
  if (tier === 'lapsed') await lapsePremium();
  if (!firstLaunch) usePreferences.setState({ disclaimerAcceptedAt: new Date().toISOString() });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(at ? `echoes:///${at}` : null);
  let app = null;
  app = render(
    <Profiler id="app" onRender={() => noteBareText(app?.toJSON())}>
      <EchoesApp />
    </Profiler>,
  );
  await screen.findAllByRole('heading');
  return server;
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, { name });
  await act(async () => fireEvent.press(target));
}

export function setOnline(online) {
  return act(async () => onlineManager.setOnline(online));
}
