export { alerts } from './alerts';
export { common, disclaimer, failure, tabs } from './common';
export { echo } from './echo';
export { exporting } from './exporting';
export { frame } from './frame';
export { market } from './market';
export { matches } from './matches';
export { paywall } from './paywall';
export { record } from './record';
export { saved } from './saved';
export { settings } from './settings';
export { shapes } from './shapes';

export const crash = {
  page: 'Echoes',
  title: "This screen couldn't be shown",
  hint: 'Nothing that you saved is lost.',
} as const;
