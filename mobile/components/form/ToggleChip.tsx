import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface ToggleChipProps {
  label: string;
  on: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Shows an ×, and reads as a button named "Remove …". */
  removable?: boolean;
}

export function ToggleChip({
  label,
  on,
  onPress,
  role = 'checkbox',
  removable,
}: ToggleChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = removable ? { 'aria-label': t('common.remove', { label }) } : { role, 'aria-checked': on };
  return (
    <Tappable {...spoken} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        <Label variant="caption" strong tone={on ? 'accentText' : 'mutedText'} style={styles.label}>
          {label}
        </Label>
        {removable && <AppIcon name="close" size={12} tone="accentText" />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      justifyContent: 'center',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.mutedFill,
      backgroundColor: palette.card,
    },
    label: { flexShrink: 1 },
    on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  }),
);
