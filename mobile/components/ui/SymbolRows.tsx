import type { MarketSymbol } from '@echoes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { formatYears } from '@/lib/format';
import { AppIcon } from './AppIcon';
import { Label } from './Label';
import { RuledPanel } from './RuledPanel';
import { SymbolName } from './SymbolName';
import { Tappable } from './Tappable';

const ICON_FROM_WIDTH = 300;

interface SymbolRowsProps {
  symbols: readonly MarketSymbol[];
  onPick: (symbol: MarketSymbol) => void;
}

export function SymbolRows({ symbols, onPick }: SymbolRowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasRoomForIcon = useWindowDimensions().width / useTextScale() >= ICON_FROM_WIDTH;
  return (
    <RuledPanel>
      {symbols.map((symbol) => (
        <Tappable key={symbol.id} onPress={() => onPick(symbol)} style={styles.row}>
          {hasRoomForIcon && (
            <View style={styles.disc}>
              <AppIcon name={symbol.kind === 'crypto' ? 'cube' : 'line-chart'} size={14} tone="accentText" />
            </View>
          )}
          <View style={styles.names}>
            <SymbolName symbol={symbol} />
          </View>
          <View style={styles.facts}>
            <Label variant="caption" tone="mutedText">
              {t(`common.kind.${symbol.kind}`)}
            </Label>
            <Label variant="caption" tone="mutedText" figures>
              {yearsHeld(symbol)}
            </Label>
          </View>
          <AppIcon name="angle-right" tone="mutedText" />
        </Tappable>
      ))}
    </RuledPanel>
  );
}

function yearsHeld({ coverage }: MarketSymbol): string {
  const daily = coverage['1d'];
  return daily ? formatYears(daily.firstT, daily.lastT) : '';
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    disc: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accentTint,
    },
    names: { flex: 1 },
    facts: { alignItems: 'flex-end' },
  }),
);
