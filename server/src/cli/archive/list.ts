import { TIMEFRAMES } from '@echoes/core';
import { openArchive } from '../../archive';
import { timeText } from '../../archive/timeText';
import { readSettings } from '../../settings';
import { STARTER_NOTE } from '../../starterNote';
import { asText } from '../asText';
import { formatTable } from '../table';

export async function runList(): Promise<void> {
  const archive = await openArchive(readSettings().dataDir);
  const series = archive.symbols.flatMap(({ id, name, coverage }) =>
    TIMEFRAMES.flatMap((timeframe) =>
      coverage[timeframe] ? [{ id, name, timeframe, ...coverage[timeframe] }] : [],
    ),
  );
  const table = formatTable<(typeof series)[number]>(
    [
      { title: 'Symbol', cell: ({ id }) => id },
      { title: 'Frame', cell: ({ timeframe }) => timeframe },
      { title: 'Candles', cell: ({ count }) => String(count), figures: true },
      { title: 'First', cell: ({ firstT, timeframe }) => timeText(firstT, timeframe) },
      { title: 'Last', cell: ({ lastT, timeframe }) => timeText(lastT, timeframe) },
      { title: 'Name', cell: ({ name }) => asText(name) },
    ],
    series,
  );
  console.log(table);
  if (archive.starter) console.error(STARTER_NOTE);
}
