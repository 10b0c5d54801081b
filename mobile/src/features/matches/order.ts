export const SORTS = ['similarity', 'date'] as const;
export type Sort = (typeof SORTS)[number];

export interface Ranked<Item> {
  match: Item;
  /** Its place by similarity, from 1, whatever the order shown. */
  rank: number;
}

/** By date, the newest comes first. */
export function inOrder<Item extends { endT: number }>(ranked: readonly Item[], sort: Sort): Ranked<Item>[] {
  const entries = ranked.map((match, index) => ({ match, rank: index + 1 }));
  return sort === 'date' ? entries.sort((a, b) => b.match.endT - a.match.endT || a.rank - b.rank) : entries;
}
