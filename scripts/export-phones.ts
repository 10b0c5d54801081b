// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { resolve } from 'node:path';
import { exportApp } from './expo';

for (const platform of ['ios', 'android'] as const)
  await exportApp(platform, resolve('mobile/.expo/export', platform));
