import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from '@/constants/routes';

const isTrue = (text: string): boolean => text === 'true';
const parse = {
  startT: Number,
  endT: Number,
  length: Number,
  horizon: Number,
  earlierOnly: isTrue,
  similarSize: isTrue,
};

/** Screen addresses lie under /app, clear of the API's paths on the same server. */
export function screenAddresses(): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL('/')],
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
        Matches: { path: 'app/matches', parse },
        Echo: { path: 'app/echo', parse },
        NewAlert: 'app/new-alert',
        Workspace: 'app/workspace',
        ShapeResults: 'app/shapes/results',
        ShapeEcho: 'app/shapes/echo',
        Paywall: 'app/premium',
      },
    },
  };
}
