import {
  ALERT_DIRECTIONS,
  ALERT_STRENGTH,
  alertDirectionSchema,
  alertStrengthSchema,
  marketSymbolSchema,
  PROJECTION_AGREEMENT_PCT,
  timeframeSchema,
  TOP_MATCHES,
  WINDOW_LENGTH,
  type Alert,
} from '@echoes/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FieldFrame } from '@/components/form/FieldFrame';
import { LabelledInput } from '@/components/form/LabelledInput';
import { PillSwitch } from '@/components/form/PillSwitch';
import { Page } from '@/components/screens/Page';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { RADIUS } from '@/constants/tokens';
import { showToast } from '@/services/toast';
import { TimeframeSwitch } from '@/src/features/premium';
import type { AddResult } from './changes';
import { describeChangeFailure } from './descriptions';
import { useAddAlert, useAlertGate } from './hooks';
import { SymbolField } from './SymbolField';

const strengthFieldSchema = z.string().transform(Number).pipe(alertStrengthSchema);

const projectionFormSchema = z
  .object({
    symbol: marketSymbolSchema.nullable().pipe(marketSymbolSchema),
    timeframe: timeframeSchema,
    direction: alertDirectionSchema,
    minStrength: strengthFieldSchema,
  })
  .refine(({ symbol, timeframe }) => symbol.coverage[timeframe] !== undefined, { path: ['timeframe'] });

const RULE = { top: TOP_MATCHES, length: WINDOW_LENGTH.default, agreement: PROJECTION_AGREEMENT_PCT };
const RANGE = { min: ALERT_STRENGTH.min, max: ALERT_STRENGTH.max };

/** Percent of real daily stock windows that meet the rule, from `npm run bench -- alert-rates`. */
const FIRING_PCT = [
  { strength: 80, bullish: 30, bearish: 4 },
  { strength: 85, bullish: 28, bearish: 3 },
  { strength: 90, bullish: 23, bearish: 3 },
  { strength: 92, bullish: 19, bearish: 2 },
  { strength: 94, bullish: 14, bearish: 2 },
  { strength: ALERT_STRENGTH.max, bullish: 11, bearish: 2 },
];

function daysPerFiring(direction: Alert['direction'], minStrength: number): number {
  const { bullish, bearish } = FIRING_PCT.filter(({ strength }) => strength >= minStrength)[0];
  return Math.round(100 / { bullish, bearish, either: bullish + bearish }[direction]);
}

/** The form for a projection alert. */
export function NewAlertForm({ onAdded }: { onAdded: () => void }): ReactElement {
  const { t } = useTranslation();
  const alertGate = useAlertGate();
  const adding = useAddAlert();
  const { control, handleSubmit, formState, subscribe, watch } = useForm({
    resolver: zodResolver(projectionFormSchema),
    defaultValues: {
      symbol: null,
      timeframe: '1d',
      direction: 'either',
      minStrength: `${ALERT_STRENGTH.default}`,
    },
  });
  const { errors } = formState;
  const chosen = watch();
  const strength = strengthFieldSchema.safeParse(chosen.minStrength).data;
  // A refusal is of the alert as it was sent, so a change to the form takes it away.
  const { isError: refused, reset } = adding;
  useEffect(() => {
    if (refused) return subscribe({ formState: { values: true }, callback: reset });
  }, [refused, subscribe, reset]);

  const onSuccess = (result: AddResult): void => {
    showToast(t(`alerts.result.${result}`));
    onAdded();
  };
  const submit = handleSubmit(({ symbol, ...rule }) =>
    alertGate(rule, () => adding.mutate({ type: 'projection', symbolId: symbol.id, ...rule }, { onSuccess })),
  );

  return (
    <Page
      title={t('alerts.create')}
      subtitle={t('alerts.form.subtitle')}
      footer={
        <>
          {refused && <Notice {...describeChangeFailure(adding.error)} />}
          <MainButton label={t('alerts.form.submit')} busy={adding.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <Controller
        control={control}
        name="symbol"
        render={({ field }) => (
          <SymbolField
            ref={field.ref}
            symbol={field.value}
            error={errors.symbol && t('alerts.form.symbolNeeded')}
            onChange={field.onChange}
          />
        )}
      />
      <FieldFrame label={t('common.timeframe')} error={errors.timeframe && t('alerts.form.noPrices')}>
        <Controller
          control={control}
          name="timeframe"
          render={({ field }) => (
            <TimeframeSwitch symbol={chosen.symbol} value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldFrame>
      <FieldFrame label={t('alerts.form.direction')}>
        <Controller
          control={control}
          name="direction"
          render={({ field }) => (
            <PillSwitch
              label={t('alerts.form.direction')}
              style={styles.wrapping}
              options={ALERT_DIRECTIONS.map((value) => ({
                value,
                label: t(`alerts.form.directions.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldFrame>
      <Controller
        control={control}
        name="minStrength"
        render={({ field }) => (
          <LabelledInput
            ref={field.ref}
            label={t('alerts.form.strength', RANGE)}
            error={errors.minStrength && t('alerts.form.strengthRange', RANGE)}
            value={field.value}
            onChangeText={field.onChange}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
          />
        )}
      />
      <Label variant="caption" tone="mutedText">
        {t('alerts.form.rule', RULE)}
      </Label>
      {strength !== undefined && (
        <Notice
          calm
          title={t(chosen.direction === 'bearish' ? 'alerts.form.sometimes' : 'alerts.form.often')}
          hint={t('alerts.form.oftenHint', { strength, days: daysPerFiring(chosen.direction, strength) })}
        />
      )}
    </Page>
  );
}

// With large text, three words do not fit one row of a small phone.
const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap', borderRadius: RADIUS.sheet } });
