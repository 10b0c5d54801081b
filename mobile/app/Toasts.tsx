import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SIZE, SPACE } from '@/constants/tokens';
import { useToastMessage } from '@/services/toast';

const SHOWN_MS = 4000;

export function Toasts(): ReactElement | null {
  const message = useToastMessage((toast) => toast.message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={SHOWN_MS}
      onDismiss={() => useToastMessage.setState({ message: null })}
      wrapperStyle={styles.place}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's main buttons.
  place: { bottom: 2 * SPACE.xxl, maxWidth: SIZE.sheet, alignSelf: 'center', pointerEvents: 'none' },
});
