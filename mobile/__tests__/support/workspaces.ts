import { outcomeStats } from '@echoes/core';
import { saveWorkspace } from '@/src/features/workspaces/workspaceStore';
import { FAKE_CANDLES, fakeMatches } from '../../../testing/fake-server';

/** The 40 fake candles that end on candle `end`. */
export function windowTo(end, symbolId = 'crypto:BTC') {
  const [startT, endT] = [FAKE_CANDLES[end - 39].t, FAKE_CANDLES[end].t];
  return { symbolId, timeframe: '1d', startT, endT, length: 40, horizon: 20 };
}

export const LATEST_WINDOW = windowTo(FAKE_CANDLES.length - 1);
export const echoOf = (window) => `app/echo?${new URLSearchParams(window)}`;
export const ECHO_ADDRESS = echoOf(LATEST_WINDOW);

/** Saves a workspace as it was on the day that its window ended. */
export function saveEndingAt(end, name, symbolId?) {
  const candles = FAKE_CANDLES.slice(end - 39, end + 1);
  const source = { trend: 'up', volatility: 'low', outcome: null, path: candles.map(({ c }) => c) };
  const subject = { kind: 'window', window: windowTo(end, symbolId), candles, source };
  const matches = fakeMatches(40, 20);
  const findings = { subject, matches, stats: outcomeStats(matches), baseline: { upPct: 57 } };
  return saveWorkspace(name, findings, matches[0].id);
}
