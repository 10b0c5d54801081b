import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SIZE } from '@/constants/tokens';

const DOUBLE_TAP_MS = 500;

let lastTouch = { x: 0, y: 0, time: -Infinity };

function noteTouch({ nativeEvent }: GestureResponderEvent): boolean {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: Date.now() };
  return false;
}

/**
 * Wraps a screen that fills the window. When a tap opens it, the spot that was tapped is covered for a moment, so
 * that the second half of a double tap presses nothing on it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [spot, setSpot] = useState(() => (Date.now() - lastTouch.time < DOUBLE_TAP_MS ? lastTouch : null));
  useEffect(() => {
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {spot && (
        <View
          collapsable={false}
          style={[styles.cover, { left: spot.x - SIZE.touch, top: spot.y - SIZE.touch }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: 2 * SIZE.touch, height: 2 * SIZE.touch },
});
