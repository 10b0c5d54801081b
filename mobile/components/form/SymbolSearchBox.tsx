import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { SIZE, SPACE } from '@/constants/tokens';
import { TextBox, type TextBoxProps } from './TextBox';

interface SymbolSearchBoxProps extends Pick<TextBoxProps, 'ref' | 'placeholder'> {
  text: string;
  onChange: (text: string) => void;
}

export function SymbolSearchBox({ ref, placeholder, text, onChange }: SymbolSearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextBox
        ref={ref}
        role="searchbox"
        aria-label={t('market.search')}
        placeholder={placeholder ?? t('market.searchShort')}
        value={text}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <AppIcon name="search" tone="mutedText" />
      </View>
      {text !== '' && (
        <AppIconButton
          icon="times-circle"
          tone="mutedText"
          label={t('market.clear')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: SIZE.touch },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
