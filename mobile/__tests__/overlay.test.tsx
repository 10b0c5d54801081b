import { deviation, mean, outcomeStats, percentChange as move, rangeOf, withScale } from '@echoes/core';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import Svg, { Path, Text } from 'react-native-svg';
import { drawnSoFar } from '@/components/charts/lines';
import { priceToY, yToPrice } from '@/components/charts/scale';
import { PALETTES } from '@/constants/palette';
import { loadTranslations } from '@/lib/i18n';
import { echoValues, realisedOf } from '@/src/features/echo/overlay';
import { OverlayDrawing } from '@/src/features/echo/OverlayDrawing';
import { endTags, overlayLayouts } from '@/src/features/echo/overlayLayout';
import { textWidth } from '@/src/features/echo/plot';
import { mostCommon, sharesOf } from '@/src/features/echo/readings';
import { echoMoveText, subjectName } from '@/src/features/echo/wording';
import { FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';

loadTranslations();

const BOX = { width: 286, height: 200, fontSize: 11 };

function matchOf(path, length) {
  return { ...fakeMatches(20, 10)[0], path, length, forwardReturnPct: move(path[length - 1], path.at(-1)) };
}

function framed(path, length, matches) {
  const horizon = matches[0].path.length - length;
  const candles = path.slice(0, length).map((c, i) => ({ ...FAKE_CANDLES[i], o: c, h: c, l: c, c }));
  const window = {
    symbolId: 'crypto:BTC',
    timeframe: '1d',
    startT: candles[0].t,
    endT: candles.at(-1).t,
    length,
    horizon,
  };
  const outcome =
    path.length === length + horizon ? { forwardReturnPct: move(path[length - 1], path.at(-1)) } : null;
  const subject = { kind: 'window', window, candles, source: { path, outcome } };
  return {
    subject,
    matches: withScale(matches, path.slice(0, length)),
    stats: outcomeStats(matches),
    baseline: { upPct: 57 },
  };
}

const layoutOf = (findings, match = findings.matches[0]) => overlayLayouts(findings, BOX)(match);
const closeTo = (values) => values.map((value) => expect.closeTo(value));

const FIRST = matchOf([10, 20, 30, 33, 27], 3);

describe('the overlay', () => {
  it('fits the echo to the window, and tags what followed at the window’s size', () => {
    // The window's closes move by a factor of 4, and the echo's by 2.
    const findings = framed([10, 40, 160], 3, [matchOf([1, 2, 4, 5, 6], 3)]);
    const [match] = findings.matches;
    expect(endTags(layoutOf(findings), match)).toMatchObject([{ text: '+125%' }]);
    expect(echoMoveText(findings.subject, match)).toBe('AAPL moved +50.0%; +125% at BTC’s size');
    expect(echoValues(framed([1000, 1020, 1010], 3, [FIRST]).subject, FIRST)).toEqual(
      closeTo([1000, 1010, 1020]),
    );
  });

  it('holds one scale for every echo, and does not stretch it for a single wild one', () => {
    const findings = framed(
      [10, 20, 30],
      3,
      [33, 36, 90].map((end) => matchOf([10, 20, 30, end], 3)),
    );
    const scales = findings.matches.map((match) => layoutOf(findings, match).scale);
    expect(scales).toMatchObject(Array(3).fill({ low: expect.closeTo(10), high: expect.closeTo(36) }));
  });

  it('shows a shape under its name and in percentages, over echoes of any length with their real moves', () => {
    const longer = matchOf([5, 6, 7, 8, 10, 12, 15], 5);
    const subject = { kind: 'shape', points: [0, 0.25, 0.5, 0.75, 1], presetId: null };
    const findings = { subject, matches: [FIRST, longer] };
    expect(echoValues(subject, FIRST)).toEqual(closeTo([-200 / 3, -100 / 3, 0]));
    expect(layoutOf(findings).own).toEqual(closeTo([-200 / 3, -50, -100 / 3, -50 / 3, 0]));
    expect(layoutOf(findings, longer).labels.map(({ text }) => text)).toContain('0%');
    expect(echoMoveText(subject, longer)).toBe('AAPL moved +50.0%');
    expect([subject, { ...subject, presetId: 'cupAndHandle' }].map(subjectName)).toEqual([
      'Drawn shape',
      'Cup and handle',
    ]);
  });

  it('shows what the user’s symbol did so far, in all, and never across a break', () => {
    const realised = (path, source = {}) => {
      const { subject } = framed(path, 3, [FIRST]);
      return realisedOf({ ...subject, source: { ...subject.source, ...source } });
    };
    expect(realised([1, 2, 4])).toBeNull();
    expect(realised([1, 2, 4, 5])).toEqual({ moves: [0, 25], movePct: 25, whole: false });
    expect(realised([1, 2, 4, 5, 2])).toMatchObject({ movePct: -50, whole: true });
    expect(realised([1, 2, 4], { outcome: { forwardReturnPct: 7 } })).toMatchObject({
      movePct: 7,
      whole: true,
    });
    expect(realised([1, 2, 4, 5], { outcomeBreak: { kind: 'gap', t: 0 } })).toBeNull();
    expect(realised([1, 2, 4, 5, 40], { outcome: null })).toBeNull();
  });

  const walk = (count) =>
    fc
      .tuple(
        fc.constantFrom(0.00003, 0.5, 40, 100_000),
        fc.constantFrom(0.00002, 0.001, 0.01),
        fc.array(fc.integer({ min: 1, max: 20 }), { minLength: count, maxLength: count }),
      )
      .map(([price, size, steps]) => steps.map((step) => (price *= 1 + (step - 10.5) * size * 2)));
  const searches = fc
    .tuple(fc.constantFrom(20, 40, 120), fc.constantFrom(10, 40), fc.constantFrom(1, 0.3, 4))
    .chain(([length, horizon, leap]) =>
      fc.array(walk(length + horizon), { minLength: 2, maxLength: 14 }).map(([own, ...others]) =>
        framed(
          own.map((close, i) => (i < length ? close : close * leap)),
          length,
          others.map((path) => matchOf(path, length)),
        ),
      ),
    );

  it('agrees with the figures, at any price', () => {
    const property = fc.property(searches, (findings) => {
      const [match] = findings.matches;
      const closes = findings.subject.candles.map(({ c }) => c);
      const echo = echoValues(findings.subject, match);
      expect(mean(echo) / mean(closes)).toBeCloseTo(1, 8);
      expect(deviation(echo) / deviation(closes)).toBeCloseTo(1, 6);
      const { steps, after, scale } = layoutOf(findings);
      expect(steps.at(-1) ?? null).toEqual(rangeOf(findings.matches));
      const back = move(closes.at(-1), closes[0]);
      expect(yToPrice(scale, after(1, back)[1]) / closes[0]).toBeCloseTo(1, 8);
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });

  it('leaves the candles 40% of the plot and every label clear of the others, however far a path runs', () => {
    const property = fc.property(searches, (findings) => {
      const layout = layoutOf(findings);
      const { labels, own, scale } = layout;
      const { right, bottom } = layout.plot;
      const heights = own.map((close) => priceToY(scale, close));
      expect(Math.max(...heights) - Math.min(...heights)).toBeGreaterThanOrEqual(0.4 * bottom);
      const tags = endTags(layout, findings.matches[0]);
      const tagHeight = 1.5 * BOX.fontSize;
      expect([...heights, ...tags.map(({ y }) => y)].filter((y) => y < 0 || y > bottom)).toEqual([]);
      for (const all of [[...labels].reverse(), tags])
        all.forEach(({ text, y }, i) => {
          expect(textWidth(text, BOX.fontSize)).toBeLessThan(BOX.width - right);
          expect(y - (i === 0 ? -tagHeight / 2 : all[i - 1].y)).toBeGreaterThanOrEqual(tagHeight - 1e-9);
        });
      expect(new Set(labels.map(({ text }) => text)).size).toBe(labels.length);
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('draws the echo in before what followed it, and names the move only at the end', () => {
    const findings = framed([1000, 1020, 1010], 3, [FIRST]);
    const drawn = (progress) => {
      render(
        <Svg>
          <OverlayDrawing {...BOX} {...{ findings, progress }} match={FIRST} />
        </Svg>,
      );
      const lines = screen
        .UNSAFE_getAllByType(Path)
        .filter(({ props }) => props.stroke === PALETTES.dark.echo);
      return {
        points: lines.map(({ props }) => props.d.split('L').length),
        named: screen.UNSAFE_getAllByType(Text).some(({ props }) => props.children === '−10.0%'),
      };
    };
    expect([0, 0.3, 0.6, 0.8, 1].map(drawn)).toEqual([
      { points: [], named: false },
      { points: [2], named: false },
      { points: [3], named: false },
      { points: [3, 2], named: false },
      { points: [3, 3], named: true },
    ]);
    expect(
      drawnSoFar(
        [
          [0, 0],
          [10, 0],
          [20, 8],
        ],
        0.75,
      ),
    ).toEqual([
      [0, 0],
      [10, 0],
      [15, 4],
    ]);
  });
});

describe('the readings', () => {
  const rose = (risen, count) => ({ count, upPct: (100 * risen) / count });

  it('makes up and down 100 where both would round up', () => {
    expect(sharesOf(rose(1, 8))).toEqual({ up: 13, down: 87 });
  });

  it('names no most common label when two tie', () => {
    expect(mostCommon(['up', 'flat', 'up'])).toEqual({ value: 'up', count: 2 });
    expect(mostCommon(['up', 'flat']).value).toBeNull();
  });
});
