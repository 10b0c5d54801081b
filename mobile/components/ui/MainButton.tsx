import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { LockBadge } from './LockBadge';
import { Tappable, type TappableProps } from './Tappable';

const TONES = { filled: 'onAccent', outlined: 'ink', plain: 'accentInk', danger: 'fallingInk' } as const;

interface MainButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof TONES;
  glyph?: GlyphName;
  locked?: boolean;
  busy?: boolean;
}

export function MainButton({
  label,
  look = 'filled',
  glyph,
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
        glyph && <Glyph name={glyph} tone={tone} />
      )}
      <Label variant="heading" tone={tone} style={styles.label}>
        {label}
      </Label>
      {locked && <LockBadge tone={tone} />}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => {
  const outlined = { borderWidth: 1, borderColor: palette.well, backgroundColor: palette.card };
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
