import { PRESET_IDS, presetPoints, SHAPE_MODES, type ShapeMode } from '@echoes/core';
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
  const search = useShapeSearch();

  const onStroke = useCallback((stroke: StrokePoint[]) => setSketch(readStroke(stroke)), []);
  const submit = (): void => {
    if (!points) return;
    gate(left > 0, 'shapes', () =>
      search.mutate(
        { points, presetId: presetId ?? null, mode },
        { onSuccess: ({ matches }) => matches.length > 0 && showResults() },
      ),
    );
  };
  // An answer stops being news once the shape or the mode has changed.
  const answered = search.variables?.points === points && search.variables?.mode === mode;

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
            <Notice title={t('shapes.none')} hint={t('shapes.noneHint')} />
          )}
          <MainButton
            label={t('shapes.search')}
            locked={left === 0}
            disabled={!points || !online}
            busy={search.isPending}
            onPress={submit}
          />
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
      {hasResults && (
        <MainButton look="outlined" icon="history" label={t('shapes.lastResults')} onPress={showResults} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  mode: { gap: SPACE.sm },
  centred: { textAlign: 'center' },
});
