export const settings = {
  subscription: 'Subscription',
  tier: { free: 'Free plan', premium: 'Premium', lapsed: 'Premium has ended' },
  tierHint: {
    free: 'Daily charts, one active alert and one shape search a day.',
    premium: 'Every timeframe, workspaces, exports and more alerts.',
    lapsed: 'Workspaces are read-only, and one daily alert can stay on.',
  },
  expiry: { premium: 'Active until {{day}}', lapsed: 'Ended {{day}}' },
  upgrade: 'See Premium',
  manage: 'Manage subscription',
  manageFailed: "The store's page could not be opened.",
  theme: 'Theme',
  schemes: { dark: 'Dark', light: 'Light' },
  about: 'About',
  disclaimer: 'Read the disclaimer',
  version: 'Version {{version}}',
  data: 'Your data',
  dataHint:
    'There is no account. The server keeps your alerts and their events under a random id, with a short code of your network to limit abuse.',
  erase: {
    request: 'Request data deletion',
    title: 'Delete all your data?',
    consequence:
      'This erases your alerts from the server, and your workspaces, alerts, watchlist, recent symbols and settings from this device. Premium and today’s count of shape searches are kept. It cannot be undone.',
    confirm: 'Delete my data',
    done: 'Your data has been deleted',
    unconfirmed: 'The server did not confirm the deletion',
    unconfirmedHint: '{{reason}}. Nothing on this device was erased.',
    partial: 'Some data is still on this device',
    partialHint: "The server's records are erased. Try again to erase the rest.",
  },
} as const;
