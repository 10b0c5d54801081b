import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE } from '@/constants/tokens';
import { dismissToast, useToastMessage } from '@/services/toast';

/** Each page has its own, above its footer, so that a message never hides a button. */
export function Toast(): ReactElement | null {
  const message = useToastMessage((toast) => toast.message);
  if (!useIsFocused() || message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      wrapperStyle={styles.place}
      style={styles.bar}
    >
      <Label tone="page">{message}</Label>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: SIZE.sheet, alignSelf: 'center', paddingBottom: 0, pointerEvents: 'none' },
  bar: { borderRadius: RADIUS.card },
});
