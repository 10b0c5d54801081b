import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { AppIcon } from './AppIcon';
import { Label } from './Label';
import { Tappable } from './Tappable';

/** The action moves under the words when it would leave them less than this. */
const LEAST_WORDS_WIDTH = 130;

interface NoticeProps {
  title: string;
  hint?: string;
  /** Information that needs no action, in the accent instead of amber. */
  calm?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, hint, calm, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const tone = calm ? 'mainText' : 'cautionText';
  return (
    <View role={calm ? 'note' : 'alert'} style={[styles.notice, calm && styles.calm]}>
      <AppIcon name={calm ? 'info-circle' : 'exclamation-triangle'} tone={calm ? 'accentText' : tone} />
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * useTextScale() }]}>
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
          <Tappable onPress={action.onPress}>
            <Label strong tone={tone} style={styles.actionLabel}>
              {action.label}
            </Label>
          </Tappable>
        )}
      </View>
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
    calm: { backgroundColor: palette.accentTint },
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
    words: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
    actionLabel: { textDecorationLine: 'underline' },
  }),
);
