import type { MarketSymbol } from '@echoes/core';
import type { ReactElement } from 'react';
import { Label } from './Label';

/** A ticker, with its name on the line below. */
export function SymbolName({ symbol }: { symbol: MarketSymbol }): ReactElement {
  return (
    <>
      <Label variant="heading">{symbol.ticker}</Label>
      <Label variant="caption" tone="mutedText" numberOfLines={1}>
        {symbol.name}
      </Label>
    </>
  );
}
