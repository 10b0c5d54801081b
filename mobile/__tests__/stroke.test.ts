import { readStroke } from '@/src/features/shapes/stroke';

const trace = (count, at) => Array.from({ length: count }, (_, i) => at(i));
const valley = trace(22, (i) => ({ x: 3 * i * i, y: 150 - 10 * Math.abs(i - 10) }));

it('resamples evenly in x, however the finger sped up, with up as higher', () => {
  const { points } = readStroke(trace(22, (i) => ({ x: i * i, y: 441 - i * i })));
  expect(points).toHaveLength(64);
  points.forEach((point, i) => expect(point).toBeCloseTo(-441 + 7 * i, 9));
});

it('reads a stroke drawn right to left the same, and an upside-down one as its opposite', () => {
  const { points } = readStroke(valley);
  expect(readStroke([...valley].reverse())).toEqual({ points });
  const flipped = readStroke(valley.map(({ x, y }) => ({ x, y: -y })));
  expect(flipped.points).toEqual(points.map((point) => -point));
});

it('drops points that go back in x', () => {
  const looped = [...valley.slice(0, 12), { x: 100, y: 0 }, { x: 200, y: 0 }, ...valley.slice(12)];
  expect(readStroke(looped)).toEqual(readStroke(valley));
});

it('refuses a short, flat or upright stroke', () => {
  expect(readStroke(valley.slice(0, 15))).toEqual({ fault: 'short' });
  expect(readStroke(valley.slice(0, 16)).points).toHaveLength(64);
  expect(readStroke(trace(30, (i) => ({ x: 10 * i, y: 80 + (i % 3) })))).toEqual({ fault: 'flat' });
  expect(readStroke(trace(30, (i) => ({ x: 80 + (i % 3), y: 5 * i })))).toEqual({ fault: 'upright' });
});

it.each([0, 0.1, 0.3])('counts a last leg that leans back by %d of its height', (lean) => {
  const withLeg = (dx) => [
    ...trace(20, (i) => ({ x: 10 * i, y: 100 + 5 * i })),
    ...trace(16, (i) => ({ x: 190 + dx * i, y: 195 - 10 * i })),
  ];
  const { points } = readStroke(withLeg(-10 * lean));
  expect(points[63]).toBe(-45);
  expect(points).toEqual(readStroke(withLeg(10 * lean)).points);
});
