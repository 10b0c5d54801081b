import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/hooks/usePalette';
import { AppIconButton } from './AppIconButton';
import { Label } from './Label';

interface SheetProps {
  title: string;
  /** Without it, only the sheet's own buttons can dismiss it. */
  onClose?: () => void;
  /** Holds typed text, so a stray tap outside must not close it. */
  holdsInput?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog when wide. It is open while it is mounted. */
export function Sheet({ title, onClose, holdsInput, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const bottomRoom = { paddingBottom: insets.bottom + SPACE.lg };
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + SPACE.lg }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={holdsInput ? undefined : onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, wide && styles.dialog]}>
          <View style={styles.header}>
            <Label role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Label>
            {onClose && (
              <AppIconButton icon="close" tone="mutedText" label={t('common.close')} onPress={onClose} />
            )}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, footer === undefined && bottomRoom]}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={[styles.body, bottomRoom]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
    centred: { justifyContent: 'center' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: SIZE.sheet,
      backgroundColor: palette.bar,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: palette.hairline,
    },
    dialog: { borderRadius: RADIUS.sheet, marginBottom: SPACE.lg },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.sm,
      paddingTop: SPACE.md,
    },
    title: { flex: 1, paddingVertical: SPACE.sm },
    body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  }),
);
