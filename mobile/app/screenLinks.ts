import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from '@/constants/routes';
import {
  frameOf,
  readSearch,
  searchParamParsers as parse,
  searchParamWriters as stringify,
} from '@/src/features/matches';

/** Puts Frame under Matches, and both under Echo or Record, so that Back retraces a search that an address opened. */
const stackFromAddress: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const top = state?.routes.at(-1);
  const search = top && ['Matches', 'Echo', 'Record'].includes(top.name) && readSearch(top.params);
  if (!state || !search) return state;
  const frame = { name: 'Frame', params: frameOf(search) };
  const under = top.name !== 'Matches' ? [frame, { name: 'Matches', params: search }] : [frame];
  const routes = [...state.routes.slice(0, -1), ...under, top];
  return { routes, index: routes.length - 1 };
};

/** Screen addresses lie under /app, clear of the API's paths on the same server. */
export function screenLinks(): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL('/')],
    getStateFromPath: stackFromAddress,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Market: '',
            Shapes: 'app/shapes',
            Saved: 'app/saved',
            Alerts: 'app/alerts',
            Settings: 'app/settings',
          },
        },
        Frame: { path: 'app/frame', parse },
        Matches: { path: 'app/matches', parse, stringify },
        Echo: { path: 'app/echo', parse, stringify },
        Record: { path: 'app/record', parse, stringify },
        NewAlert: 'app/new-alert',
        Workspace: 'app/workspace',
        ShapeResults: 'app/shapes/results',
        ShapeEcho: 'app/shapes/echo',
        Paywall: 'app/premium',
      },
    },
  };
}
