import type { Horizon, MatchFilters, PatternWindow, Timeframe } from '@echoes/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type PaywallReason = 'timeframes' | 'workspaces' | 'exports' | 'alerts' | 'shapes';

/** Flat, because every parameter is part of the screen's web address. */
export type SearchParams = PatternWindow & MatchFilters & { sort?: 'similarity' | 'date' };

export type TabRoutes = {
  Market: undefined;
  Shapes: undefined;
  Saved: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Frame: { symbolId: string; timeframe?: Timeframe; endT?: number; length?: number; horizon?: Horizon };
  Matches: SearchParams;
  /** Opens on the most similar match unless `matchId` names another. */
  Echo: SearchParams & { matchId?: string };
  NewAlert: undefined;
  Workspace: { id: string };
  ShapeResults: undefined;
  ShapeEcho: { matchId?: string } | undefined;
  Paywall: { reason?: PaywallReason } | undefined;
};
