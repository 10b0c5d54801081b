import {
  DEFAULT_HORIZON,
  horizonSchema,
  patternWindowSchema,
  timeframeSchema,
  timeSchema,
  WINDOW_LENGTH,
} from '@echoes/core';
import { z } from 'zod';

/** A web address can hold anything, so a part that makes no sense falls back to its default. */
export const frameParamsSchema = z.object({
  symbolId: z.string().catch(''),
  timeframe: timeframeSchema.catch('1d'),
  /** Without it, the window ends on the newest candle. */
  endT: timeSchema.optional().catch(undefined),
  length: patternWindowSchema.shape.length.catch(WINDOW_LENGTH.default),
  horizon: horizonSchema.catch(DEFAULT_HORIZON),
});

export type Placement = Pick<z.infer<typeof frameParamsSchema>, 'endT' | 'length'>;
