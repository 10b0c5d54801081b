import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { toneOfMove, type Palette } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { formatMove, formatSignedPct } from '@/lib/format';
import { Explained, QuestionMark, type Figure } from './Explained';

interface FigureTileProps {
  figure: Figure;
  value: string;
  /** Replaces `value` for screen readers. */
  spoken?: string;
  tone?: keyof Palette;
  /** For a value too long for a third of a phone's width. */
  broad?: boolean;
}

export function FigureTile({ figure, value, spoken = value, tone, broad }: FigureTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const borderTopColor = usePalette()[tone ?? 'echo'];
  const flexBasis = (broad ? 152 : 84) * useTextScale();
  const label = t(`echo.figure.${figure}.label`);
  return (
    <Explained figure={figure} spoken={`${label}: ${spoken}`} style={[styles.tile, { flexBasis }]}>
      <View style={[styles.accent, { borderTopColor }]} />
      <View style={styles.heading}>
        <Label variant="caption" tone="mutedText">
          {label}
        </Label>
        <QuestionMark />
      </View>
      <Label variant="heading" tone={tone} figures>
        {value}
      </Label>
    </Explained>
  );
}

export function MoveTile({ figure, movePct }: { figure: Figure; movePct: number }): ReactElement {
  return (
    <FigureTile
      figure={figure}
      value={formatMove(movePct)}
      spoken={formatSignedPct(movePct)}
      tone={toneOfMove(movePct)}
    />
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().tiles}>{children}</View>;
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'flex-start',
      gap: SPACE.hair,
      padding: SPACE.sm,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      overflow: 'hidden',
    },
    accent: { position: 'absolute', top: 0, left: 0, right: 0, borderTopWidth: 2, opacity: 0.7 },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginTop: SPACE.hair,
    },
  }),
);
