import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { AppIcon, type AppIconName } from './AppIcon';
import { Label } from './Label';
import { LockBadge } from './LockBadge';
import { Tappable, type TappableProps } from './Tappable';

const TONES = {
  filled: 'onAccent',
  outlined: 'mainText',
  plain: 'accentText',
  danger: 'fallingText',
} as const;

interface MainButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof TONES;
  icon?: AppIconName;
  locked?: boolean;
  busy?: boolean;
}

export function MainButton({
  label,
  look = 'filled',
  icon,
  locked,
  busy,
  disabled,
  style,
  ...tappable
}: MainButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[look];
  return (
    <Tappable
      aria-label={locked ? t('common.locked', { label }) : label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tappable}
      style={[styles.button, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} tone={tone} />
      )}
      <Label variant="heading" tone={tone} style={styles.label}>
        {label}
      </Label>
      {locked && <LockBadge tone={tone} />}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => {
  const outlined = { borderWidth: 1, borderColor: palette.mutedFill, backgroundColor: palette.card };
  return StyleSheet.create({
    button: {
      minHeight: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.card,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    filled: { backgroundColor: palette.accentFill },
    outlined,
    danger: outlined,
    plain: {},
  });
});
