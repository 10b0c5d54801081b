import { indexSeries, type IndexedSeries, type QuantisedIndex } from '@echoes/engine';
import { archiveFrom, type ArchiveOrigin } from '../archive';
import { seriesOf, type SeriesChoice } from './series';

export interface IndexTask extends SeriesChoice {
  origin: ArchiveOrigin;
  quantised: QuantisedIndex;
  earlier: IndexedSeries[];
}

export default async function index({
  origin,
  quantised,
  earlier,
  ...choice
}: IndexTask): Promise<IndexedSeries[]> {
  return indexSeries(quantised, seriesOf(await archiveFrom(origin), choice), earlier);
}
