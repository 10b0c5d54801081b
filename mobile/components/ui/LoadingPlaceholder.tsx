import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { DURATION_MS, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

const ROWS = Array.from({ length: 7 }, () => 56);

/** A pulsing skeleton: one block for each height. */
export function LoadingPlaceholder({ heights = ROWS }: { heights?: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 2 * DURATION_MS.slow }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.stack, pulse]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    stack: { gap: SPACE.sm },
    block: { borderRadius: RADIUS.card, backgroundColor: palette.mutedFill },
  }),
);
