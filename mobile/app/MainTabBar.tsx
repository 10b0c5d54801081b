import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { BROWSER_TEXT_SCALE } from '@/constants/browserTextScale';
import type { TabRoutes } from '@/constants/routes';
import { RADIUS, SPACE, TYPE } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { themedStyles } from '@/hooks/usePalette';
import { useAlertStore } from '@/src/features/alerts';

/** Five labels share the bar's width. Where they do not fit, the one of two words takes two lines. */
const MOST_TEXT_SCALE = 1.2;
const BAR_TEXT_SCALE = Math.min(1, MOST_TEXT_SCALE / BROWSER_TEXT_SCALE);

/** iOS has no trait for a tab, and VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ICONS: Record<keyof TabRoutes, AppIconName> = {
  Market: 'line-chart',
  Shapes: 'pencil',
  Saved: 'bookmark',
  Alerts: 'bell',
  Settings: 'cog',
};

/** Bottom tabs on a phone, and a side rail when wide. */
export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const unseenEvents = useAlertStore(({ unseenIds }) => unseenIds.length);
  return (
    <View
      role="tablist"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + SPACE.sm }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const current = index === state.index;
        const tone = current ? 'accentText' : 'mutedText';
        const tab = t(`tabs.${name}`);
        const badged = name === 'Alerts' && unseenEvents > 0;
        return (
          <Tappable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={current}
            aria-label={badged ? t('alerts.unseen', { tab, total: unseenEvents }) : tab}
            onPress={() => navigation.navigate(name)}
            style={
              wide
                ? [styles.railTab, current && styles.current]
                : [styles.barTab, name === 'Shapes' && styles.longTab]
            }
          >
            <View style={[styles.pill, current && !wide && styles.current]}>
              <AppIcon name={ICONS[name]} size={18} tone={tone} />
              {badged && (
                <Label
                  variant="caption"
                  strong
                  tone="onAccent"
                  maxFontSizeMultiplier={1}
                  style={[styles.barLabel, styles.badge]}
                >
                  {unseenEvents}
                </Label>
              )}
            </View>
            <Label
              variant={wide ? 'body' : 'caption'}
              strong={current}
              tone={tone}
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
              style={!wide && styles.barLabel}
            >
              {tab}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: palette.bar,
      borderTopWidth: 1,
      borderTopColor: palette.hairline,
    },
    barTab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: SPACE.hair,
      paddingVertical: SPACE.xs,
      paddingHorizontal: SPACE.hair,
    },
    longTab: { flexShrink: 1 },
    barLabel: {
      fontSize: TYPE.caption.fontSize * BAR_TEXT_SCALE,
      lineHeight: TYPE.caption.lineHeight * BAR_TEXT_SCALE,
      textAlign: 'center',
    },
    rail: {
      minWidth: 220,
      gap: SPACE.xs,
      padding: SPACE.sm,
      backgroundColor: palette.bar,
      borderRightWidth: 1,
      borderRightColor: palette.hairline,
    },
    railTab: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      paddingRight: SPACE.md,
      borderRadius: RADIUS.card,
    },
    pill: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    badge: {
      position: 'absolute',
      top: 0,
      left: '55%',
      minWidth: SPACE.md,
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accentFill,
    },
    current: { backgroundColor: palette.accentTint },
  }),
);
