import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes, TabRoutes } from '@/constants/routes';
import { useIsWide } from '@/hooks/useIsWide';
import { AlertsTab } from '@/src/features/alerts/AlertsTab';
import { AlertWatch } from '@/src/features/alerts/AlertWatch';
import { NewAlertScreen } from '@/src/features/alerts/NewAlertScreen';
import { FrameScreen } from '@/src/features/frame/FrameScreen';
import { MatchesScreen } from '@/src/features/matches/MatchesScreen';
import { PaywallScreen } from '@/src/features/premium/PaywallScreen';
import { SavedTab } from '@/src/features/saved/SavedTab';
import { SettingsTab } from '@/src/features/settings/SettingsTab';
import { ShapeResultsScreen } from '@/src/features/shapes/ShapeResultsScreen';
import { ShapesTab } from '@/src/features/shapes/ShapesTab';
import { EchoScreen } from '@/src/screens/EchoScreen';
import { MarketTab } from '@/src/screens/MarketTab';
import { ShapeEchoScreen } from '@/src/screens/ShapeEchoScreen';
import { WorkspaceScreen } from '@/src/screens/WorkspaceScreen';
import { OnceShown } from './OnceShown';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const onceShown = ({ children }: { children: ReactElement }): ReactElement => (
  <OnceShown>{children}</OnceShown>
);

function MainTabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabStrip {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tabs.Screen name="Market" component={MarketTab} />
        <Tabs.Screen name="Shapes" component={ShapesTab} />
        <Tabs.Screen name="Saved" component={SavedTab} />
        <Tabs.Screen name="Alerts" component={AlertsTab} />
        <Tabs.Screen name="Settings" component={SettingsTab} />
      </Tabs.Navigator>
      <AlertWatch />
    </>
  );
}

export function MainStack(): ReactElement {
  return (
    // From iOS 26 a swipe anywhere goes back, which would take the drags meant for a chart.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Frame" component={FrameScreen} layout={onceShown} />
      <Stack.Screen name="Matches" component={MatchesScreen} layout={onceShown} />
      <Stack.Screen name="Echo" component={EchoScreen} />
      <Stack.Screen name="NewAlert" component={NewAlertScreen} />
      <Stack.Screen name="Workspace" component={WorkspaceScreen} />
      <Stack.Screen name="ShapeResults" component={ShapeResultsScreen} />
      <Stack.Screen name="ShapeEcho" component={ShapeEchoScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
