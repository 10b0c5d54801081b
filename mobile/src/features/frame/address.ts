import {
  DEFAULT_HORIZON,
  horizonSchema,
  patternWindowSchema,
  timeframeSchema,
  timeSchema,
  WINDOW_LENGTH,
} from '@echoes/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import type { StackRoutes } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { rememberSearch, useSearchSettings } from '@/src/features/matches';

/** A web address can hold anything, so a part that makes no sense falls back to its default. */
const frameParamsSchema = z.object({
  symbolId: z.string().catch(''),
  timeframe: timeframeSchema.catch('1d'),
  /** Without it, the window ends on the newest candle. */
  endT: timeSchema.optional().catch(undefined),
  length: patternWindowSchema.shape.length.catch(WINDOW_LENGTH.default),
  horizon: horizonSchema.catch(DEFAULT_HORIZON),
});

type FrameParams = z.infer<typeof frameParamsSchema>;

/** What the address leaves out is as the user had it when the screen opened. */
export function useFrameParams(params: StackRoutes['Frame'] | undefined): FrameParams {
  const [{ length, horizon }] = useState(useSearchSettings.getState);
  return frameParamsSchema.parse({
    ...params,
    length: params?.length ?? length,
    horizon: params?.horizon ?? horizon,
  });
}

type Placement = Pick<FrameParams, 'endT' | 'length'>;

/** Where the address puts the window. The chart reads it as it opens, and from then on writes it. */
export interface WindowAddress {
  /** Counts the placements that came from elsewhere. Each opens the chart anew. */
  revision: number;
  read: () => Placement;
  write: (placement: Placement) => void;
}

const same = (one: Placement, other: Placement): boolean =>
  one.endT === other.endT && one.length === other.length;

/** It stays the same object through the chart's own writes, so that they render nothing. A new length is remembered. */
export function useWindowAddress({ endT, length }: Placement): WindowAddress {
  const navigation = useAppNavigation();
  const current = useRef<Placement>({ endT, length });
  const [revision, setVisit] = useState(0);
  useEffect(() => {
    if (same(current.current, { endT, length })) return;
    current.current = { endT, length };
    setVisit((count) => count + 1);
  }, [endT, length]);
  return useMemo(
    () => ({
      revision,
      read: () => current.current,
      write(placement) {
        if (same(current.current, placement)) return;
        if (placement.length !== current.current.length) rememberSearch({ length: placement.length });
        current.current = placement;
        navigation.setParams(placement);
      },
    }),
    [navigation, revision],
  );
}
