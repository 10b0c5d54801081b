import type { Horizon, MatchFilters, PatternWindow, SeriesQuery, Timeframe } from '@echoes/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type PaywallReason = 'timeframes' | 'workspaces' | 'exports' | 'alerts' | 'shapes';

/** A series is named when the user asked for one that has no prices, which Premium would not change. */
export type PaywallParams = { reason?: PaywallReason } & Partial<SeriesQuery>;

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
  Record: SearchParams;
  NewAlert: undefined;
  Workspace: { id: string };
  ShapeResults: undefined;
  ShapeEcho: { matchId?: string } | undefined;
  Paywall: PaywallParams | undefined;
};
