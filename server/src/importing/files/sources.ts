// The old names, until their callers have moved.
import { findPriceFiles, type PriceFile, type Refused } from './priceFiles';

export type { PriceFile as Source, Refused };

export async function findSources(
  paths: readonly string[],
): Promise<{ sources: PriceFile[]; refused: Refused[]; passedOver: number }> {
  const { files, ...rest } = await findPriceFiles(paths);
  return { sources: files, ...rest };
}
