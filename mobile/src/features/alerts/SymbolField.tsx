import type { MarketSymbol } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import { Awaited } from '@/components/screens/Awaited';
import { Bones } from '@/components/ui/Bones';
import { Label } from '@/components/ui/Label';
import { MainButton } from '@/components/ui/MainButton';
import { Panel } from '@/components/ui/Panel';
import { SymbolName } from '@/components/ui/SymbolName';
import { SymbolRows } from '@/components/ui/SymbolRows';
import { SIZE, SPACE } from '@/constants/tokens';
import { useSymbolSearch } from '@/hooks/queries/symbols';

/** Few enough to leave the rest of the form in reach. */
const SYMBOLS_OFFERED = 4;

interface SymbolFieldProps {
  symbol: MarketSymbol | null;
  onChange: (symbol: MarketSymbol | null) => void;
}

export function SymbolField({ symbol, onChange }: SymbolFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSymbolSearch(text);
  if (symbol) {
    return (
      <Panel flush style={styles.picked}>
        <View style={styles.names}>
          <SymbolName symbol={symbol} />
        </View>
        <MainButton look="plain" label={t('alerts.form.change')} onPress={() => onChange(null)} />
      </Panel>
    );
  }
  return (
    <>
      <SymbolSearchBox text={text} onChange={setText} />
      <Awaited query={search} skeleton={<Bones heights={[SIZE.button, SIZE.button]} />}>
        {({ symbols }) =>
          symbols.length === 0 ? (
            <Label tone="softInk">{t('market.none')}</Label>
          ) : (
            <SymbolRows symbols={symbols.slice(0, SYMBOLS_OFFERED)} onPick={onChange} />
          )
        }
      </Awaited>
    </>
  );
}

const styles = StyleSheet.create({
  picked: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  names: { flex: 1, paddingVertical: SPACE.sm },
});
