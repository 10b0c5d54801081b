import type { MarketSymbol, SymbolsResponse } from '@echoes/core';
import { t } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useSymbolSearch } from '@/hooks/queries/symbols';
import { themedStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { formatYears } from '@/lib/format';
import { AppIcon } from './AppIcon';
import { Label } from './Label';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { RuledPanel } from './RuledPanel';
import { SymbolName } from './SymbolName';
import { Tappable } from './Tappable';

const ICON_FROM_WIDTH = 300;
/** Few enough to leave the rest of a form in reach. */
const SUGGESTIONS = 4;

interface SymbolRowsProps {
  symbols: readonly MarketSymbol[];
  onPick: (symbol: MarketSymbol) => void;
  /** A control of its own at the end of each row. */
  Accessory?: ComponentType<{ symbol: MarketSymbol }>;
}

export function SymbolRows({ symbols, onPick, Accessory }: SymbolRowsProps): ReactElement {
  const styles = useStyles();
  const hasRoomForIcon = useWindowDimensions().width / useTextScale() >= ICON_FROM_WIDTH;
  return (
    <RuledPanel>
      {symbols.map((symbol) => (
        <View key={symbol.id} style={styles.line}>
          <Tappable onPress={() => onPick(symbol)} style={styles.row}>
            {hasRoomForIcon && (
              <View style={styles.disc}>
                <AppIcon
                  name={symbol.kind === 'crypto' ? 'cube' : 'line-chart'}
                  size={14}
                  tone="accentText"
                />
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
            {!Accessory && <AppIcon name="angle-right" tone="mutedText" />}
          </Tappable>
          {Accessory && <Accessory symbol={symbol} />}
        </View>
      ))}
    </RuledPanel>
  );
}

/** Why a search found nothing: the server may know the symbol and lack its prices. */
export function noSymbolsHint({ missing }: SymbolsResponse): string {
  return missing.length > 0 ? t('market.missing', { name: missing[0].name }) : t('market.noneHint');
}

/** The best few symbols for what was typed in a form. */
export function SymbolSuggestions({
  text,
  onPick,
}: Pick<SymbolRowsProps, 'onPick'> & { text: string }): ReactElement {
  return (
    <QueryBoundary query={useSymbolSearch(text)} skeleton={<LoadingPlaceholder heights={[SIZE.button]} />}>
      {(found) =>
        found.symbols.length > 0 ? (
          <SymbolRows symbols={found.symbols.slice(0, SUGGESTIONS)} onPick={onPick} />
        ) : (
          <View>
            <Label>{t('market.none')}</Label>
            <Label variant="caption" tone="mutedText">
              {noSymbolsHint(found)}
            </Label>
          </View>
        )
      }
    </QueryBoundary>
  );
}

function yearsHeld({ coverage }: MarketSymbol): string {
  const daily = coverage['1d'];
  return daily ? formatYears(daily.firstT, daily.lastT) : '';
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    line: { flexDirection: 'row', paddingRight: SPACE.sm },
    row: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      padding: SPACE.sm,
      paddingLeft: SPACE.md,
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
