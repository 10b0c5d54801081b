import { TIMEFRAMES, type MarketSymbol, type Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useGate } from './useGate';
import { useAccess } from './subscription';
import { PillSwitch } from '@/components/form/PillSwitch';

interface TimeframeSwitchProps {
  symbol?: MarketSymbol | null;
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
  style?: StyleProp<ViewStyle>;
}

/** A timeframe that the user's tier lacks opens the Paywall, and is chosen after a purchase. */
export function TimeframeSwitch({ symbol, value, onChange, style }: TimeframeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const { timeframes } = useAccess();
  const choose = (timeframe: Timeframe): void => {
    const unpriced = symbol && !symbol.coverage[timeframe] ? { symbolId: symbol.id, timeframe } : undefined;
    gate(timeframes.includes(timeframe), 'timeframes', () => onChange(timeframe), unpriced);
  };
  return (
    <PillSwitch
      label={t('common.timeframe')}
      options={TIMEFRAMES.map((one) => ({ value: one, label: one, locked: !timeframes.includes(one) }))}
      value={value}
      onChange={choose}
      style={style}
    />
  );
}
