export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  loading: 'Loading',
  locked: '{{label}}, Premium',
  offline: "You're offline",
  notAdvice: 'Not financial advice',
  timeframe: 'Timeframe',
  candles: {
    '1h': '{{length}} hourly candles',
    '4h': '{{length}} four-hour candles',
    '1d': '{{length}} daily candles',
    '1w': '{{length}} weekly candles',
  },
  remove: 'Remove {{label}}',
  kind: { stock: 'Stock', crypto: 'Coin' },
} as const;

export const tabs = {
  Market: 'Market',
  Shapes: 'Shape Search',
  Saved: 'Saved',
  Alerts: 'Alerts',
  Settings: 'Settings',
} as const;

export const disclaimer = {
  title: 'A research tool, not advice',
  purpose:
    'Echoes finds past charts shaped like yours and shows what followed them. It is for research and education only.',
  warning:
    'Similarity is not a prediction. Charts that looked alike often went different ways, and nothing here is financial advice.',
  accept: 'I understand',
} as const;

export const failure = {
  offline: { title: "You're offline", hint: 'Reconnect, then try again.' },
  unreachable: { title: "Can't reach the server", hint: 'Check your connection, then try again.' },
  insecure_address: {
    title: 'The server address is not encrypted',
    hint: 'This app sends nothing over plain HTTP. It must be built with an https address.',
  },
  bad_request: { title: "That request wasn't valid", hint: 'Go back and start again.' },
  not_found: { title: "That isn't there any more", hint: 'Go back and start again.' },
  unknown_symbol: { title: 'Unknown symbol', hint: "The archive doesn't hold it. Pick another in Market." },
  no_prices: { title: 'No prices for this timeframe', hint: 'Try another timeframe.' },
  too_large: { title: 'That was too large to send', hint: 'Go back and start again.' },
  window_mismatch: { title: 'These prices have changed', hint: 'Frame the window again.' },
  not_enough_history: {
    title: 'Not enough history',
    hint: 'Try a shorter window or horizon, or another symbol.',
  },
  flat_window: {
    title: 'This window is flat',
    hint: 'Its closes are all equal, so it has no shape. Move it.',
  },
  broken_window: {
    title: 'This window holds a break in the prices',
    hint: 'It spans a gap, a frozen price or a jump that is no market move. Move it.',
  },
  pegged_symbol: {
    title: 'This coin is pegged',
    hint: 'Its price is held steady, so its shape is only noise. Pick another symbol.',
  },
  flat_shape: { title: 'That shape is flat', hint: 'Draw one that rises or falls.' },
  alert_limit: { title: 'Too many alerts', hint: 'Delete one to add another.' },
  rate_limited: { title: 'Too many requests', hint: 'Wait a moment, then try again.' },
  internal: { title: 'Something went wrong', hint: 'Try again in a moment.' },
  busy: { title: 'The server is busy', hint: 'Try again in a moment.' },
  database_unavailable: { title: 'Alerts are unavailable', hint: 'Try again in a moment.' },
} as const;
