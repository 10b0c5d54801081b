/** What can happen to a row short of refusing its file, in the words of the report. */
export const ROW_NOTES = {
  notPrices: 'skipped: not a price row',
  noClose: 'skipped: no positive close',
  repeated: 'skipped: a later row has the same time',
  stillOpen: 'skipped: the candle has not closed',
  future: 'skipped: dated in the future',
  cutOff: 'skipped: the file looks cut off in the middle of this last row',
  filler: 'skipped: a flat filler without volume, while the market was shut',
  otherSeries: 'skipped: not a share, but a bond or another series',
  eveningBefore: 'moved: stamped on the evening before its trading date',
  snapshot: 'moved: a snapshot is the close of the day or hour before',
  cutVolume: 'repaired: the last volume looks cut off, and is left unknown',
  noOpen: 'repaired: a missing open became the close',
  range: 'repaired: high or low did not span the prices',
  noAdjustment: 'repaired: a missing adjusted close was worked out from its neighbour',
  offGrid: 'folded: off the hourly grid',
  rolledUp: 'rolled up into hours',
} as const;

type RowNote = keyof typeof ROW_NOTES;
export type Tally = Record<RowNote, number>;

export const NOTES = Object.keys(ROW_NOTES) as RowNote[];

export function emptyTally(): Tally {
  return Object.fromEntries(NOTES.map((note) => [note, 0])) as Tally;
}

export function addTally(total: Tally, part: Tally): void {
  for (const note of NOTES) total[note] += part[note];
}
