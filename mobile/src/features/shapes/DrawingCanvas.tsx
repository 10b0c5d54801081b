import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/tokens';
import { useClaimedSwipes } from '@/hooks/useClaimedSwipes';
import { usePalette } from '@/hooks/usePalette';
import type { StrokePoint } from './stroke';

const HEIGHT = 260;
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingCanvasProps {
  /** The shape as it will be searched for. */
  points?: readonly number[];
  onStroke: (stroke: StrokePoint[]) => void;
}

function pathThrough(stroke: readonly StrokePoint[]): string {
  'worklet';
  return stroke.map(({ x, y }, i) => `${i === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

function spreadOver(points: readonly number[], width: number): StrokePoint[] {
  const [low, high] = [Math.min(...points), Math.max(...points)];
  return points.map((point, i) => ({
    x: SPACE.lg + ((width - 2 * SPACE.lg) * i) / (points.length - 1),
    y: SPACE.lg + ((HEIGHT - 2 * SPACE.lg) * (high - point)) / (high - low),
  }));
}

export function DrawingCanvas({ points, onStroke }: DrawingCanvasProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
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
    stroke: palette.accentInk,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;

  return (
    <Panel flush>
      <GestureDetector gesture={draw}>
        <View
          ref={surface}
          accessible
          role="img"
          aria-label={t('shapes.canvas')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.canvas}
        >
          {!drawing && !points && (
            <Label tone="softInk" style={styles.invitation}>
              {t('shapes.invitation')}
            </Label>
          )}
          <Svg width={width} height={HEIGHT} style={styles.ink}>
            {drawing && <AnimatedPath animatedProps={strokeProps} {...pen} />}
            {!drawing && points && <Path d={pathThrough(spreadOver(points, width))} {...pen} />}
          </Svg>
        </View>
      </GestureDetector>
    </Panel>
  );
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT, justifyContent: 'center' },
  ink: { position: 'absolute', pointerEvents: 'none' },
  invitation: { textAlign: 'center', padding: SPACE.md, pointerEvents: 'none' },
});
