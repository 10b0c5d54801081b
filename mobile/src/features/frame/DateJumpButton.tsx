import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { scheduleOnUI } from 'react-native-worklets';
import { z } from 'zod';
import { LabelledInput } from '@/components/form/LabelledInput';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Sheet } from '@/components/ui/Sheet';
import { useLocateCandle } from '@/hooks/queries/candles';
import type { Series } from '@/hooks/queries/series';
import { formatCandleDate } from '@/lib/format';
import { endWindowOn } from './chart/actions';
import type { Chart } from './chart/useChart';
import { periodEnd, readPeriod } from './periods';

export function DateJumpButton({ chart, series }: { chart: Chart; series: Series }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const jump = (index: number): void => {
    setOpen(false);
    scheduleOnUI(endWindowOn, chart, index);
  };
  return (
    <>
      <AppIconButton
        icon="calendar"
        tone="accentText"
        label={t('frame.jump.title')}
        onPress={() => setOpen(true)}
      />
      {open && <DateJumpSheet series={series} onClose={() => setOpen(false)} onFound={jump} />}
    </>
  );
}

interface DateJumpSheetProps {
  series: Series;
  /** Gets the index of the last candle of the day, month or year that was typed. */
  onFound: (index: number) => void;
  onClose: () => void;
}

/** Typed, because a picker takes many turns to cross sixty years and cannot name a whole month. */
function DateJumpSheet({ series, onFound, onClose }: DateJumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeframe, symbol, count } = series;
  const { firstT, lastT } = symbol.coverage[timeframe]!;
  const last = formatCandleDate(lastT, timeframe);
  const range = {
    first: formatCandleDate(firstT, timeframe),
    last: timeframe === '1w' ? t('frame.weekOf', { date: last }) : last,
  };
  const period = z
    .string()
    .transform((text) => readPeriod(text, timeframe))
    .pipe(z.object({ from: z.number(), to: z.number() }, t('frame.jump.unreadable')))
    .refine(
      ({ from, to }) => to >= firstT && from <= periodEnd(lastT, series),
      t('frame.jump.outside', range),
    );
  const form = useForm({ resolver: zodResolver(z.object({ period })), defaultValues: { period: '' } });
  const locating = useLocateCandle(series);
  const submit = (): void =>
    void form.handleSubmit((typed) => locating.mutate(typed.period.to, { onSuccess: onFound }))();
  return (
    <Sheet title={t('frame.jump.title')} onClose={onClose} holdsInput={form.formState.isDirty}>
      <Label tone="mutedText">{t('frame.jump.hint', range)}</Label>
      <Controller
        control={form.control}
        name="period"
        render={({ field, fieldState }) => (
          <LabelledInput
            label={t('frame.jump.field')}
            placeholder={t('frame.jump.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submit}
            error={fieldState.error?.message}
            autoFocus
            autoCorrect={false}
            enterKeyHint="go"
            maxLength={40}
          />
        )}
      />
      {locating.error && <FailureNotice error={locating.error} />}
      <MainButton label={t('frame.jump.go')} busy={locating.isPending} onPress={submit} />
      <MainButton look="plain" label={t('frame.jump.latest')} onPress={() => onFound(count - 1)} />
    </Sheet>
  );
}
