import type { MarketSymbol } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import type { TextBoxProps } from '@/components/form/TextBox';
import { QueryBoundary } from '@/components/screens/QueryBoundary';
import { Label } from '@/components/ui/Label';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { MainButton } from '@/components/ui/MainButton';
import { Panel } from '@/components/ui/Panel';
import { SymbolName } from '@/components/ui/SymbolName';
import { SymbolRows } from '@/components/ui/SymbolRows';
import { SIZE, SPACE } from '@/constants/tokens';
import { useSymbolSearch } from '@/hooks/queries/symbols';

/** Few enough to leave the rest of the form in reach. */
const SYMBOLS_OFFERED = 4;

interface SymbolFieldProps extends Pick<TextBoxProps, 'ref'> {
  error?: string;
  symbol: MarketSymbol | null;
  onChange: (symbol: MarketSymbol | null) => void;
}

export function SymbolField({ ref, symbol, error, onChange }: SymbolFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSymbolSearch(text);
  if (symbol) {
    return (
      <FieldFrame label={t('alerts.form.symbol')}>
        <Panel flush style={styles.picked}>
          <View style={styles.names}>
            <SymbolName symbol={symbol} />
          </View>
          <MainButton look="plain" label={t('alerts.form.change')} onPress={() => onChange(null)} />
        </Panel>
      </FieldFrame>
    );
  }
  return (
    <View style={styles.search}>
      <FieldFrame label={t('alerts.form.symbol')} error={error}>
        <SymbolSearchBox ref={ref} text={text} onChange={setText} />
      </FieldFrame>
      <QueryBoundary query={search} skeleton={<LoadingPlaceholder heights={[SIZE.button, SIZE.button]} />}>
        {({ symbols }) =>
          symbols.length === 0 ? (
            <Label tone="mutedText">{t('market.none')}</Label>
          ) : (
            <SymbolRows symbols={symbols.slice(0, SYMBOLS_OFFERED)} onPick={onChange} />
          )
        }
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.sm },
  picked: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  names: { flex: 1, paddingVertical: SPACE.sm },
});
