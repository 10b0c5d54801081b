// The parts of the Frame screen, and places on it to touch. Shared by the browser tests and benchmarks.
import type { Locator, Page } from '@playwright/test';
import type { Point } from './browser';

async function pointOn(part: Locator, across: number, down: number): Promise<Point> {
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

export function frameScreen(page: Page) {
  const chart = page.getByTestId('chart');
  const handle = (part: 'start' | 'end') => page.getByRole('slider', { name: `Window ${part}` });
  const handlePoint = (part: 'start' | 'end') => pointOn(handle(part), 0.5, 0.5);
  const history = page.getByRole('slider', { name: 'Whole history' });
  return {
    chart,
    handle,
    handlePoint,
    history,
    readout: page.getByTestId('candle-readout'),
    findEchoes: page.getByRole('button', { name: 'Find echoes' }),
    bestEcho: page.getByRole('button', { name: /^Best echo/ }),
    historyPoint: (share: number) => pointOn(history, share, 0.4),
    /** A drag from here always pans. */
    dateAxisPoint: () => pointOn(chart, 0.1, 0.97),
    async windowPoint(): Promise<Point> {
      const [start, end] = [await handlePoint('start'), await handlePoint('end')];
      return { x: (start.x + end.x) / 2, y: start.y };
    },
    /** Returns a count, from now on, of the moments when the chart changed, drew its candles or lost an element. */
    async watchChanges() {
      const counts = await chart.evaluateHandle((element) => {
        const seen = { moves: 0, redraws: 0, unmounts: 0 };
        const prices = element.querySelector('[data-testid=chart-prices] g')!;
        new MutationObserver((records) => {
          seen.moves++;
          if (records.some(({ target }) => prices.contains(target))) seen.redraws++;
          if (records.some(({ removedNodes }) => removedNodes[0] instanceof Element)) seen.unmounts++;
        }).observe(element, { subtree: true, childList: true, attributes: true });
        return seen;
      });
      return () => counts.jsonValue();
    },
  };
}
