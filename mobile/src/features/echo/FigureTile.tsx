import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { toneOfMove, type Palette } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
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
  const borderTopColor = usePalette()[tone ?? 'echo'];
  const flexBasis = (broad ? 152 : 84) * useTextScale();
  const label = t(`echo.figure.${figure}.label`);
  return (
    <Explained figure={figure} spoken={`${label}: ${spoken}`} style={[styles.target, { flexBasis }]}>
      <Panel style={[styles.tile, { borderTopColor }]}>
        <View style={styles.heading}>
          <Label variant="caption" tone="mutedText">
            {label}
          </Label>
          <QuestionMark />
        </View>
        <Label variant="heading" tone={tone} figures>
          {value}
        </Label>
      </Panel>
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
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  target: { flexGrow: 1, flexShrink: 1 },
  tile: { flexGrow: 1, gap: SPACE.hair, padding: SPACE.sm, borderTopWidth: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
