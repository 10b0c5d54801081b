import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';

interface ToggleChipProps {
  label: string;
  on: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function ToggleChip({ label, on, onPress, role = 'checkbox' }: ToggleChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role={role} aria-checked={on} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        <Label variant="caption" strong tone={on ? 'accentText' : 'mutedText'}>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.mutedFill,
      backgroundColor: palette.card,
    },
    on: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  }),
);
