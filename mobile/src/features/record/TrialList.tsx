import { bandOf, type Timeframe, type Trial } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { RuledPanel } from '@/components/ui/RuledPanel';
import { Tappable } from '@/components/ui/Tappable';
import { toneOfMove } from '@/constants/palette';
import { SPACE } from '@/constants/tokens';
import { formatCandleDate, formatMove } from '@/lib/format';
import { spanText } from '@/src/features/echo';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export interface TrialsProps {
  /** Oldest first. */
  trials: Trial[];
  timeframe: Timeframe;
  onOpen: (trial: Trial) => void;
}

/** Newest first. */
export function TrialList({ trials, ...row }: TrialsProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const newest = trials.slice(-shown).reverse();
  return (
    <>
      <RuledPanel>
        {newest.map((trial) => (
          <TrialRow key={trial.endT} trial={trial} {...row} />
        ))}
      </RuledPanel>
      {shown < trials.length && (
        <MainButton look="plain" label={t('record.more')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </>
  );
}

export function TrialRow({
  trial,
  timeframe,
  onOpen,
}: Omit<TrialsProps, 'trials'> & { trial: Trial }): ReactElement {
  const { t } = useTranslation();
  const { endT, range, realisedPct } = trial;
  const band = bandOf(trial);
  return (
    <Tappable onPress={() => onOpen(trial)} style={styles.row}>
      <View style={styles.start}>
        <Label strong>{formatCandleDate(endT, timeframe)}</Label>
        <Label variant="caption" tone="mutedText">
          {t('record.range', { span: spanText(range.p25, range.p75) })}
        </Label>
      </View>
      <View style={styles.end}>
        <Label strong figures tone={toneOfMove(realisedPct)}>
          {formatMove(realisedPct)}
        </Label>
        <Label variant="caption" tone={band === 'outside' ? 'cautionText' : 'mutedText'}>
          {t(`record.band.${band}`)}
        </Label>
      </View>
      <AppIcon name="angle-right" tone="mutedText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  start: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
