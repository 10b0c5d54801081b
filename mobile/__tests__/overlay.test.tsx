import { deviation, mean, outcomeStats } from '@echoes/core';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import Svg, { Path, Text } from 'react-native-svg';
import { drawnSoFar } from '@/components/charts/lines';
import { PALETTES } from '@/constants/palette';
import { loadTranslations } from '@/lib/i18n';
import { overlayOf, realisedOf } from '@/src/features/echo/overlay';
import { OverlayDrawing } from '@/src/features/echo/OverlayDrawing';
import { FIGURE_WIDTH, layOutOverlay } from '@/src/features/echo/overlayLayout';
import { compareWithBaseline, mostCommon, sharesOf } from '@/src/features/echo/readings';
import { FAKE_CANDLES, fakeMatches } from '../../testing/fake-server';

loadTranslations();

const BOX = { width: 286, height: 200, fontSize: 11 };
const move = (from, to) => (to / from - 1) * 100;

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
  return { subject, matches, stats: outcomeStats(matches), baseline: { upPct: 57 } };
}

const FIRST = matchOf([10, 20, 30, 33, 27], 3);

describe('the overlay', () => {
  it('fits the match to the window, and follows its real moves from the window’s last close', () => {
    const { echo, forward } = overlayOf(framed([1000, 1020, 1010], 3, [FIRST]), FIRST);
    expect(echo).toEqual([1000, 1010, 1020].map((value) => expect.closeTo(value)));
    expect(forward).toEqual([1010, 1111, 909].map((value) => expect.closeTo(value)));
  });

  it('takes the band from the top 20 alone', () => {
    const matches = Array.from({ length: 30 }, (_, rank) => matchOf([1, 2, 100, 101 + rank], 3));
    const { fan } = overlayOf(framed([1, 3, 200], 3, matches), matches[25]);
    expect([fan.p25[1], fan.median[1], fan.p75[1]]).toEqual(
      [211.5, 221, 230.5].map((value) => expect.closeTo(value)),
    );
  });

  it('shows a drawn shape in percentages, over matches of any length', () => {
    const longer = matchOf([5, 6, 7, 8, 10, 12, 15], 5);
    const findings = {
      subject: { kind: 'shape', points: [0, 0.25, 0.5, 0.75, 1] },
      matches: [FIRST, longer],
    };
    const { shape, echo, forward, fan } = overlayOf(findings, FIRST);
    expect(echo).toEqual([-200 / 3, -100 / 3, 0].map((value) => expect.closeTo(value)));
    expect(shape).toEqual([-200 / 3, -50, -100 / 3, -50 / 3, 0].map((value) => expect.closeTo(value)));
    expect(forward).toEqual([0, 10, -10]);
    expect(fan.median).toEqual([0, 15, 20]);
    expect(layOutOverlay(findings, longer, BOX).labels.map(({ text }) => text)).toContain('0%');
  });

  it('shows what the user’s symbol did so far, in all, and never across a break', () => {
    const realised = (path) => realisedOf(framed(path, 3, [FIRST]).subject);
    expect(realised([1, 2, 4])).toBeNull();
    expect(realised([1, 2, 4, 5])).toEqual({ moves: [0, 25], movePct: 25, outcome: null });
    expect(realised([1, 2, 4, 5, 2])).toMatchObject({ movePct: -50, outcome: { forwardReturnPct: -50 } });
    const { subject } = framed([1, 2, 4, 5, 40], 3, [FIRST]);
    expect(realisedOf({ ...subject, source: { ...subject.source, outcome: null } })).toBeNull();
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
    .tuple(fc.constantFrom(20, 40, 120), fc.constantFrom(10, 40))
    .chain(([length, horizon]) =>
      fc.array(walk(length + horizon), { minLength: 2, maxLength: 6 }).map(([own, ...others]) =>
        framed(
          own,
          length,
          others.map((path) => matchOf(path, length)),
        ),
      ),
    );

  it('agrees with the figures, at any price', () => {
    const property = fc.property(searches, (findings) => {
      const [match] = findings.matches;
      const closes = findings.subject.candles.map(({ c }) => c);
      const { echo, forward, fan } = overlayOf(findings, match);
      const ending = (path) => move(closes.at(-1), path.at(-1));
      expect(mean(echo) / mean(closes)).toBeCloseTo(1, 8);
      expect(deviation(echo) / deviation(closes)).toBeCloseTo(1, 6);
      expect(ending(forward)).toBeCloseTo(match.forwardReturnPct, 6);
      expect(ending(fan.p25)).toBeCloseTo(findings.stats.p25, 6);
      expect(ending(fan.median)).toBeCloseTo(findings.stats.medianMovePct, 6);
      expect(ending(fan.p75)).toBeCloseTo(findings.stats.p75, 6);
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });

  it('keeps every line in the plot and every label clear of the others, at any price', () => {
    const property = fc.property(searches, (findings) => {
      const { lines, labels, tags, tagHeight, left, right, bottom } = layOutOverlay(
        findings,
        findings.matches[0],
        BOX,
      );
      const inside = ([x, y]) => x >= left && x <= right && y >= 0 && y <= bottom;
      expect(
        Object.values(lines)
          .flat()
          .filter((point) => !inside(point)),
      ).toEqual([]);
      const all = [...labels, ...tags].sort((a, b) => a.y - b.y);
      all.forEach(({ text, y }, i) => {
        expect(text.length * FIGURE_WIDTH * BOX.fontSize).toBeLessThan(BOX.width - right);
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
          <OverlayDrawing {...BOX} {...{ findings, progress }} match={FIRST} palette={PALETTES.dark} />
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
    expect([0, 0.3, 0.6, 0.7, 1].map(drawn)).toEqual([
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

  it.each([
    [12, 57, 'holds', 0],
    [18, 57, 'above', 0],
    [5, 57, 'below', 0],
    // The interval starts at 58.4.
    [16, 58.1, 'above', 1],
    [12, null, null, 0],
  ])('reads %d of 20 against a usual %s as %s', (risen, upPct, verdict, decimals) => {
    expect(compareWithBaseline(rose(risen, 20), { upPct })).toMatchObject({ verdict, decimals });
  });

  it('names no most common label when two tie', () => {
    expect(mostCommon(['up', 'flat', 'up'])).toEqual({ value: 'up', count: 2 });
    expect(mostCommon(['up', 'flat']).value).toBeNull();
  });
});
