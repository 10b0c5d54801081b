import type { ReactElement } from 'react';
import { Label, type LabelProps } from '@/components/ui/Label';
import { TYPE } from '@/constants/tokens';

interface TickerAndNameProps extends LabelProps {
  variant: 'heading' | 'title';
  ticker: string;
  name: string;
}

/** One line. The name is the outer text, so that it is the one cut short, with an ellipsis of its size. */
export function TickerAndName({ variant, ticker, name, ...label }: TickerAndNameProps): ReactElement {
  return (
    <Label
      {...label}
      variant="caption"
      tone="mutedText"
      numberOfLines={1}
      style={{ lineHeight: TYPE[variant].lineHeight }}
    >
      <Label variant={variant}>{ticker}</Label>
      {name === ticker ? '' : `\u00a0 ${name}`}
    </Label>
  );
}
