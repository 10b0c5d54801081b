import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { usePreferences } from '@/services/preferences';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** All text input in the app. */
export function TextBox({ style, ...input }: TextBoxProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={usePalette().mutedText}
      keyboardAppearance={usePreferences(({ scheme }) => scheme)}
      {...input}
      style={[useStyles().box, style]}
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    box: {
      ...TYPE.body,
      minHeight: SIZE.button,
      paddingHorizontal: SPACE.md,
      color: palette.mainText,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.mutedFill,
      backgroundColor: palette.card,
    },
  }),
);
