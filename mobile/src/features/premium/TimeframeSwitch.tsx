import { TIMEFRAMES, type Timeframe } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useGate } from './useGate';
import { useAccess } from './subscription';
import { PillSwitch } from '@/components/form/PillSwitch';

interface TimeframeSwitchProps {
  value: Timeframe;
  onChange: (timeframe: Timeframe) => void;
  style?: StyleProp<ViewStyle>;
}

/** A timeframe that the user's tier lacks opens the Paywall, and is chosen after a purchase. */
export function TimeframeSwitch({ value, onChange, style }: TimeframeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const { timeframes } = useAccess();
  return (
    <PillSwitch
      label={t('common.timeframe')}
      options={TIMEFRAMES.map((one) => ({ value: one, label: one, locked: !timeframes.includes(one) }))}
      value={value}
      onChange={(chosen) => gate(timeframes.includes(chosen), 'timeframes', () => onChange(chosen))}
      style={style}
    />
  );
}
