import { PRESET_IDS, presetPoints, SHAPE_MODES, type ShapeMode, type ShapeRequest } from '@echoes/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillSwitch } from '@/components/form/PillSwitch';
import { ToggleChip } from '@/components/form/ToggleChip';
import { Page } from '@/components/screens/Page';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/tokens';
import { useGate } from '@/src/features/premium';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DrawingCanvas } from './DrawingCanvas';
import { readStroke, type StrokeFault, type StrokePoint } from './stroke';
import { useSearchesLeft, useShapeHistory } from './usage';
import { useShapeSearch } from './queries';

/** The spans, in daily candles, that each choice of length searches. A month is 21 of a stock and 30 of a coin. */
const LENGTHS = {
  any: undefined,
  oneMonth: [20, 30],
  threeMonths: [60, 90],
  sixMonths: [120],
} satisfies Record<string, ShapeRequest['spans']>;
type Length = keyof typeof LENGTHS;

interface Sketch {
  points?: number[];
  presetId?: string;
  fault?: StrokeFault;
}

export function ShapeSearchForm({ showResults }: { showResults: () => void }): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  const online = useIsOnline();
  const left = useSearchesLeft();
  const hasResults = useShapeHistory(({ lastQuery }) => lastQuery !== null);
  const [{ points, presetId, fault }, setSketch] = useState<Sketch>({});
  const [mode, setMode] = useState<ShapeMode>('today');
  const [length, setLength] = useState<Length>('any');
  const spans = LENGTHS[length];
  const search = useShapeSearch();

  const onStroke = useCallback((stroke: StrokePoint[]) => {
    const reading = readStroke(stroke);
    // A refused stroke, such as a stray touch, leaves the shape that was there.
    setSketch((before) => ('fault' in reading ? { ...before, ...reading } : reading));
  }, []);
  const submit = (): void => {
    if (!points) return;
    gate(left > 0, 'shapes', () =>
      search.mutate(
        { points, presetId: presetId ?? null, mode, spans },
        { onSuccess: ({ matches }) => matches.length > 0 && showResults() },
      ),
    );
  };
  // An answer stops being news once the shape or a choice has changed.
  const answered =
    search.variables?.points === points &&
    search.variables?.mode === mode &&
    search.variables.spans === spans;

  return (
    <Page
      title={t('tabs.Shapes')}
      aside={
        <MainButton
          look="plain"
          label={t('shapes.clear')}
          disabled={!points && !fault}
          onPress={() => setSketch({})}
        />
      }
      footer={
        <>
          {!online && <Notice title={t('common.offline')} />}
          {online && answered && search.isError && <FailureNotice error={search.error} onRetry={submit} />}
          {answered && search.data?.matches.length === 0 && (
            <Notice
              title={t('shapes.none')}
              hint={t('shapes.noneHint', { count: search.data.searched.symbols })}
            />
          )}
          <View style={styles.buttons}>
            {hasResults && (
              <MainButton
                look="outlined"
                label={t('shapes.lastResults')}
                onPress={showResults}
                style={styles.button}
              />
            )}
            <MainButton
              style={styles.button}
              label={t('shapes.search')}
              locked={left === 0}
              disabled={!points || !online}
              busy={search.isPending}
              onPress={submit}
            />
          </View>
          <Label variant="caption" tone="mutedText" style={styles.centred}>
            {left === Infinity ? t('shapes.unlimited') : t('shapes.left', { count: left })}
          </Label>
        </>
      }
    >
      <DrawingCanvas points={points} fault={fault} onStroke={onStroke} />
      <View role="radiogroup" aria-label={t('shapes.presets')} style={styles.presets}>
        {PRESET_IDS.map((id) => (
          <ToggleChip
            key={id}
            role="radio"
            label={t(`shapes.preset.${id}`)}
            on={id === presetId}
            onPress={() => setSketch({ points: presetPoints(id), presetId: id })}
          />
        ))}
      </View>
      <View style={styles.mode}>
        <PillSwitch
          label={t('shapes.modeLabel')}
          options={SHAPE_MODES.map((value) => ({ value, label: t(`shapes.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Label variant="caption" tone="mutedText" style={styles.centred}>
          {t(`shapes.modeHint.${mode}`)}
        </Label>
      </View>
      <PillSwitch
        label={t('shapes.lengthLabel')}
        options={(Object.keys(LENGTHS) as Length[]).map((value) => ({
          value,
          label: t(`shapes.length.${value}`),
        }))}
        value={length}
        onChange={setLength}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  mode: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
  centred: { textAlign: 'center' },
});
