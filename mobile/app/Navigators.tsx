import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes, TabRoutes } from '@/constants/routes';
import { useIsWide } from '@/hooks/useIsWide';
import { AlertsTab } from '@/src/features/alerts/AlertsTab';
import { AlertWatch } from '@/src/features/alerts/AlertWatch';
import { NewAlertScreen } from '@/src/features/alerts/NewAlertScreen';
import { EchoScreen } from '@/src/screens/EchoScreen';
import { FrameScreen } from '@/src/features/frame/FrameScreen';
import { MatchesScreen } from '@/src/features/matches/MatchesScreen';
import { PaywallScreen } from '@/src/features/premium/PaywallScreen';
import { SavedScreen } from '@/src/features/saved/SavedScreen';
import { SettingsTab } from '@/src/features/settings/SettingsTab';
import { WorkspaceScreen } from '@/src/features/saved/WorkspaceScreen';
import { ShapeEchoScreen } from '@/src/features/shapes/ShapeEchoScreen';
import { ShapeResultsScreen } from '@/src/features/shapes/ShapeResultsScreen';
import { ShapesScreen } from '@/src/features/shapes/ShapesScreen';
import { MarketTab } from '@/src/screens/MarketTab';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function MainTabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabStrip {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tabs.Screen name="Market" component={MarketTab} />
        <Tabs.Screen name="Shapes" component={ShapesScreen} />
        <Tabs.Screen name="Saved" component={SavedScreen} />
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
      <Stack.Screen name="Frame" component={FrameScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="Echo" component={EchoScreen} />
      <Stack.Screen name="NewAlert" component={NewAlertScreen} />
      <Stack.Screen name="Workspace" component={WorkspaceScreen} />
      <Stack.Screen name="ShapeResults" component={ShapeResultsScreen} />
      <Stack.Screen name="ShapeEcho" component={ShapeEchoScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
