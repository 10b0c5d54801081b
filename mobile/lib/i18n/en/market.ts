export const market = {
  search: 'Search by ticker or name',
  searchShort: 'Ticker or name',
  clear: 'Clear search',
  recent: 'Recent',
  popular: { crypto: 'Popular coins', stock: 'Popular stocks' },
  none: 'No symbols found',
  noneHint: 'Check the spelling, or try the ticker.',
  offlineHint: 'Only recent symbols are shown.',
  noRecents: 'No recent symbols',
  noRecentsHint: 'Reconnect to search the market.',
  starter: 'This is the small starter archive',
  starterHint: 'To search decades of prices, run “echoes import” with your price files on the server.',
} as const;
