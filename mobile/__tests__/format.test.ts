import {
  abbreviateVolume,
  formatDateRange,
  formatMove,
  formatPrice,
  formatSignedPct,
  formatSimilarity,
} from '@/lib/format';
import { formatHorizonDay } from '@/src/features/workspaces/horizonDate';

it('keeps four significant digits of any price', () => {
  expect([0.00003124, 0.5, 3.14159, 242.84, 99920.7].map(formatPrice)).toEqual([
    '0.00003124',
    '0.5000',
    '3.142',
    '242.84',
    '99,921',
  ]);
});

it('shortens volumes', () =>
  expect([0.25, 950, 999_990, 31_400_000, 6.1e9].map(abbreviateVolume)).toEqual([
    '0.250',
    '950.0',
    '1.0M',
    '31.4M',
    '6.1B',
  ]));

it('gives moves a sign or a mark', () => {
  expect([1.84, -2.4, 0, 1234].map(formatSignedPct)).toEqual(['+1.8%', '−2.4%', '0.0%', '+1,234%']);
  expect(formatMove(-2)).toBe('▼\u00a02.0%');
  expect([-0.049, 0.049, -0.05].map(formatMove)).toEqual(['0.0%', '0.0%', '▼\u00a00.1%']);
  expect([-0.001, 99.96].map(formatSignedPct)).toEqual(['0.0%', '+100%']);
});

it('never rounds a similarity up', () => {
  expect([99.99, 60, 97.3, 100].map(formatSimilarity)).toEqual(['99.9%', '60.0%', '97.3%', '100.0%']);
});

it('names the first year of a range only when it differs', () => {
  expect(formatDateRange(Date.UTC(2013, 3, 3), Date.UTC(2013, 4, 30), '1d')).toBe('3 Apr – 30 May 2013');
  expect(formatDateRange(Date.UTC(1962, 11, 31), Date.UTC(1963, 1, 1), '1d')).toBe(
    '31 Dec 1962 – 1 Feb 1963',
  );
});

it('gives the hours of a range within one day', () => {
  const at = (hour) => new Date(2025, 7, 20, hour).getTime();
  expect(formatDateRange(at(1), at(20), '1h')).toBe('20 Aug 2025 01:00–20:00');
  expect(formatDateRange(at(14), at(58), '1h')).toBe('20 Aug 14:00 – 22 Aug 2025 10:00');
});

it.each([
  ['crypto:BTC', '1d', '26 Dec 2024'],
  ['stock:AAPL', '1d', '3 Jan 2025'],
  ['stock:AAPL', '1w', '25 Apr 2025'],
  ['crypto:BTC', '1h', '7 Dec 2024'],
  ['crypto:BTC', '4h', '9 Dec 2024'],
  ['stock:AAPL', '1h', '11 Dec 2024'],
  ['stock:AAPL', '4h', '20 Dec 2024'],
])('counts 20 candles of %s at %s from Friday 6 Dec 2024 to %s', (symbolId, timeframe, day) => {
  const endT = timeframe.endsWith('h') ? new Date(2024, 11, 6, 12).getTime() : Date.UTC(2024, 11, 6);
  expect(formatHorizonDay({ symbolId, timeframe, endT, horizon: 20 })).toBe(day);
});
