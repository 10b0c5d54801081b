import type { MarketSymbol } from '@echoes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SymbolSearchBox } from '@/components/form/SymbolSearchBox';
import type { TextBoxProps } from '@/components/form/TextBox';
import { MainButton } from '@/components/ui/MainButton';
import { Panel } from '@/components/ui/Panel';
import { SymbolName } from '@/components/ui/SymbolName';
import { SymbolSuggestions } from '@/components/ui/SymbolRows';
import { SPACE } from '@/constants/tokens';

interface SymbolFieldProps extends Pick<TextBoxProps, 'ref'> {
  error?: string;
  symbol: MarketSymbol | null;
  onChange: (symbol: MarketSymbol | null) => void;
}

export function SymbolField({ ref, symbol, error, onChange }: SymbolFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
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
      <SymbolSuggestions text={text} onPick={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.sm },
  picked: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  names: { flex: 1, paddingVertical: SPACE.sm },
});
