import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { StrokeFault, StrokePoint } from './stroke';

/** A finger on the canvas draws, so a short screen must keep room beside it to scroll by. */
const HEIGHT = { least: 140, most: 360, takenByTheRest: 520 };
/** Android takes a stroke that starts this near the screen's side for Back. */
const BACK_GESTURE_WIDTH = 40;
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingCanvasProps {
  /** The shape as it will be searched for. */
  points?: readonly number[];
  /** Why the last stroke was refused. */
  fault?: StrokeFault;
  onStroke: (stroke: StrokePoint[]) => void;
}

function pathThrough(stroke: readonly StrokePoint[]): string {
  'worklet';
  return stroke.map(({ x, y }, i) => `${i === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

function spreadOver(points: readonly number[], width: number, height: number): StrokePoint[] {
  const [low, high] = [Math.min(...points), Math.max(...points)];
  return points.map((point, i) => ({
    x: SPACE.sm + ((width - 2 * SPACE.sm) * i) / (points.length - 1),
    y: SPACE.lg + ((height - 2 * SPACE.lg) * (high - point)) / (high - low),
  }));
}

export function DrawingCanvas({ points, fault, onStroke }: DrawingCanvasProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const height = clamp(
    useWindowDimensions().height - HEIGHT.takenByTheRest,
    HEIGHT.least * useTextScale(),
    HEIGHT.most,
  );
  const [drawing, setDrawing] = useState(false);
  const stroke = useSharedValue<StrokePoint[]>([]);
  const surface = useRef<View>(null);
  useClaimedSwipes(surface);

  const draw = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('draw')
        .minDistance(0)
        .maxPointers(1)
        .onStart(({ x, y }) => {
          stroke.set([{ x, y }]);
          scheduleOnRN(setDrawing, true);
        })
        .onUpdate(({ x, y }) => stroke.set([...stroke.get(), { x, y }]))
        .onEnd((_event, completed) => {
          if (completed) scheduleOnRN(onStroke, stroke.get());
          scheduleOnRN(setDrawing, false);
        }),
    [stroke, onStroke],
  );
  const strokeProps = useAnimatedProps(() => ({ d: pathThrough(stroke.get()) }));
  const pen = {
    stroke: palette.accentText,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;

  return (
    <Panel flush style={styles.surface}>
      <GestureDetector gesture={draw}>
        <View
          ref={surface}
          accessible
          role="img"
          aria-label={t('shapes.canvas')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          <Svg width={width} height={height} style={styles.drawing}>
            {drawing && <AnimatedPath animatedProps={strokeProps} {...pen} />}
            {!drawing && points && <Path d={pathThrough(spreadOver(points, width, height))} {...pen} />}
          </Svg>
        </View>
      </GestureDetector>
      {!drawing && !points && (
        <View style={styles.prompt}>
          {fault && (
            <Label role="alert" variant="heading" tone="cautionText" style={styles.words}>
              {t(`shapes.fault.${fault}.title`)}
            </Label>
          )}
          <Label tone="mutedText" style={styles.words}>
            {t(fault ? `shapes.fault.${fault}.hint` : 'shapes.invitation')}
          </Label>
        </View>
      )}
      {!drawing && points && fault && (
        <Label role="alert" variant="caption" tone="cautionText" style={[styles.words, styles.underShape]}>
          {t(`shapes.fault.${fault}.title`)}
        </Label>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The page's own margin is the rest of that width.
  surface: { marginHorizontal: BACK_GESTURE_WIDTH - SPACE.md },
  drawing: { pointerEvents: 'none' },
  prompt: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACE.sm,
    pointerEvents: 'none',
  },
  underShape: { position: 'absolute', left: 0, right: 0, bottom: SPACE.hair, pointerEvents: 'none' },
  words: { textAlign: 'center' },
});
