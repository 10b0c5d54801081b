import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '@/components/ui/Label';
import { LockBadge } from '@/components/ui/LockBadge';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface PillSwitchProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; locked?: boolean }[];
  value: Value;
  /** Also called for a locked option, so that the caller can open the Paywall. */
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among a few. */
export function PillSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: PillSwitchProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.locked ? t('common.locked', { label: option.label }) : option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Label strong tone={chosen ? 'onAccent' : 'mutedText'} numberOfLines={1} style={styles.words}>
                {option.label}
              </Label>
              {option.locked && <LockBadge />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    option: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs },
    pill: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      paddingHorizontal: SPACE.sm,
      borderRadius: RADIUS.pill,
    },
    chosen: { backgroundColor: palette.accentFill },
    words: { flexShrink: 1 },
  }),
);
