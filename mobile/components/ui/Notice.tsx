import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Tappable } from './Tappable';

interface NoticeProps {
  title: string;
  hint?: string;
  /** Information that needs no action, in the accent instead of amber. */
  calm?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, hint, calm, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const tone = calm ? 'ink' : 'cautionInk';
  return (
    <View role={calm ? 'note' : 'alert'} style={[styles.notice, calm && styles.calm]}>
      <Glyph name={calm ? 'info-circle' : 'exclamation-triangle'} tone={calm ? 'accentInk' : tone} />
      <View style={styles.words}>
        <Label strong tone={tone}>
          {title}
        </Label>
        {hint !== undefined && (
          <Label variant="caption" tone={tone}>
            {hint}
          </Label>
        )}
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Label strong tone={tone} style={styles.actionLabel}>
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.card,
      backgroundColor: palette.cautionFill,
    },
    calm: { backgroundColor: palette.accentWash },
    words: { flex: 1, paddingVertical: SPACE.sm },
    action: { maxWidth: '35%' },
    actionLabel: { textDecorationLine: 'underline', textAlign: 'center' },
  }),
);
