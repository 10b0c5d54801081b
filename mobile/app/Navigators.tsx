import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { DoubleTapGuard } from '@/components/screens/DoubleTapGuard';
import type { StackRoutes, TabRoutes } from '@/constants/routes';
import { useIsWide } from '@/hooks/useIsWide';
import { AlertWatch } from '@/src/features/alerts';
import { useErasureCount } from '@/src/features/settings';
import { AlertsTab } from '@/src/screens/AlertsTab';
import { EchoScreen } from '@/src/screens/EchoScreen';
import { FrameScreen } from '@/src/screens/FrameScreen';
import { MarketTab } from '@/src/screens/MarketTab';
import { MatchesScreen } from '@/src/screens/MatchesScreen';
import { NewAlertScreen } from '@/src/screens/NewAlertScreen';
import { PaywallScreen } from '@/src/screens/PaywallScreen';
import { RecordScreen } from '@/src/screens/RecordScreen';
import { SavedTab } from '@/src/screens/SavedTab';
import { SettingsTab } from '@/src/screens/SettingsTab';
import { ShapeEchoScreen } from '@/src/screens/ShapeEchoScreen';
import { ShapeResultsScreen } from '@/src/screens/ShapeResultsScreen';
import { ShapesTab } from '@/src/screens/ShapesTab';
import { WorkspaceScreen } from '@/src/screens/WorkspaceScreen';
import { CrashBoundary } from './CrashBoundary';
import { MainTabBar } from './MainTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** For a screen that an address puts under another: it loads nothing unless the user goes back to it. */
function OnceShown({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown && <CrashBoundary>{children}</CrashBoundary>;
}

type ScreenLayout = (screen: { children: ReactElement }) => ReactElement;
const guarded: ScreenLayout = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;
const onceShown: ScreenLayout = ({ children }) => (
  <DoubleTapGuard>
    <OnceShown>{children}</OnceShown>
  </DoubleTapGuard>
);
const stacked: ScreenLayout = (screen) => <DoubleTapGuard>{guarded(screen)}</DoubleTapGuard>;

function MainTabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <MainTabBar {...props} />}
        screenLayout={guarded}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tabs.Group navigationKey={String(useErasureCount())}>
          <Tabs.Screen name="Market" component={MarketTab} />
          <Tabs.Screen name="Shapes" component={ShapesTab} />
          <Tabs.Screen name="Saved" component={SavedTab} />
          <Tabs.Screen name="Alerts" component={AlertsTab} />
        </Tabs.Group>
        <Tabs.Screen name="Settings" component={SettingsTab} />
      </Tabs.Navigator>
      <AlertWatch />
    </>
  );
}

export function MainStack(): ReactElement {
  return (
    // From iOS 26 a swipe anywhere goes back, which would take the drags meant for a chart.
    <Stack.Navigator
      screenLayout={stacked}
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Frame" component={FrameScreen} layout={onceShown} />
      <Stack.Screen name="Matches" component={MatchesScreen} layout={onceShown} />
      <Stack.Screen name="Echo" component={EchoScreen} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="NewAlert" component={NewAlertScreen} />
      <Stack.Screen name="Workspace" component={WorkspaceScreen} />
      <Stack.Screen name="ShapeResults" component={ShapeResultsScreen} />
      <Stack.Screen name="ShapeEcho" component={ShapeEchoScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
