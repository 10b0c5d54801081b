import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { Label } from '@/components/ui/Label';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/hooks/usePalette';
import { dismissToast, useToastMessage } from '@/services/toast';

interface PageProps {
  title: string;
  subtitle?: string;
  /** Sits at the header's right end. */
  aside?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The content lays itself out and scrolls itself, as a list or pager does. */
  fixed?: boolean;
  /** Lets a chart use more of a wide window. */
  broad?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas and a centred column. */
export function Page({ title, subtitle, aside, footer, fixed, broad, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const overTabBar = !useIsWide() && isTab;
  const column = [styles.column, broad && styles.broad];
  return (
    <View style={[styles.page, !overTabBar && { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <View style={[column, styles.header, isTab && styles.tabHeader]}>
          {!isTab && (
            <AppIconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <View style={styles.titles}>
            <Label role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={isTab ? 2 : 1}>
              {title}
            </Label>
            {subtitle !== undefined && (
              <Label variant="caption" tone="mutedText" numberOfLines={2}>
                {subtitle}
              </Label>
            )}
          </View>
          {aside}
        </View>
      </View>
      {fixed ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        // Android draws edge to edge, so its window no longer shrinks for the keyboard.
        <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      )}
      <View style={fixed && styles.overOwnButton}>
        <Toast />
      </View>
      {footer !== undefined && <View style={[column, styles.footer]}>{footer}</View>}
    </View>
  );
}

/** Each page has its own, above its footer, so that a message never hides a button. */
function Toast(): ReactElement | null {
  const styles = useStyles();
  const message = useToastMessage((toast) => toast.message);
  if (!useIsFocused() || message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      wrapperStyle={styles.toastPlace}
      style={styles.toast}
    >
      <Label tone="page">{message}</Label>
    </Snackbar>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    bar: { backgroundColor: palette.bar, borderBottomWidth: 1, borderBottomColor: palette.hairline },
    column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
    broad: { maxWidth: SIZE.wideColumn },
    header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
    tabHeader: { paddingLeft: SPACE.md },
    titles: { flex: 1, paddingVertical: SPACE.xs },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md },
    // Content that lays itself out may end in a main button of its own.
    overOwnButton: { bottom: SIZE.button + SPACE.sm },
    toastPlace: { maxWidth: SIZE.sheet, alignSelf: 'center', paddingBottom: 0, pointerEvents: 'none' },
    toast: { borderRadius: RADIUS.card },
    footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  }),
);
