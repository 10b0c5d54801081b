import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';

interface SymbolSearchBoxProps {
  text: string;
  onChange: (text: string) => void;
}

export function SymbolSearchBox({ text, onChange }: SymbolSearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={t('market.search')}
        placeholder={t('market.searchShort')}
        placeholderTextColor={palette.softInk}
        value={text}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.glyph}>
        <Glyph name="search" tone="softInk" />
      </View>
      {text !== '' && (
        <GlyphButton
          glyph="times-circle"
          tone="softInk"
          label={t('market.clear')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    box: { justifyContent: 'center' },
    input: {
      ...TYPE.body,
      minHeight: SIZE.button,
      paddingHorizontal: SIZE.touch,
      color: palette.ink,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.well,
      backgroundColor: palette.card,
    },
    glyph: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
  }),
);
