export const record = {
  untitled: 'Track record',
  title: 'Track record on {{ticker}}',
  linkHint: 'Did this work before?',
  settings: '{{candles}}, then {{horizon}} more',
  replaying: 'Replaying past searches',
  progress: 'Replaying past searches: {{done}} of {{total}}',
  summary_one:
    'In 1 past test, the real move ended in the range’s middle half {{held}}% of the time, and {{direction}}.',
  summary_other:
    'In {{count}} past tests, the real move ended in the range’s middle half {{held}}% of the time, and {{direction}}.',
  direction: {
    chance: 'the echoes told up from down no better than chance',
    better: 'the echoes told up from down better than chance',
    none: 'the echoes never leaned clearly up or down',
  },
  few: 'So few tests say little.',
  luck: 'Try enough symbols and settings, and a few will do so by luck.',
  chart: 'Each test’s range, against what {{ticker}} really did',
  held: 'How often the range held',
  fair: '(should be about {{share}}%)',
  right: 'How often up or down was right',
  echoes: 'Following the echoes',
  alwaysUp: 'Always saying “up”',
  calls_zero: 'In no test did {{share}}% of the echoes go the same way.',
  calls_one: 'In the 1 test where {{share}}% or more of the echoes went the same way.',
  calls_other: 'In the {{count}} tests where {{share}}% or more of the echoes went the same way.',
  // Measured by `npm run bench -- calibration`.
  overall:
    'For comparison: on 3,000 past daily charts of stocks and coins, the middle half held 49% of the time. The echoes were right about up or down 55% of the time, and always saying “up” 56%.',
  each: 'Each test',
  method:
    'A test repeats your search on an earlier date, with only the echoes known by then, and sees what {{ticker}} did in the next {{horizon}} candles.',
  range: 'Middle half {{span}}',
  band: { middle: 'In the middle', outer: 'In the 8 in 10', outside: 'Outside both' },
  more: 'Show earlier tests',
  none: 'No track record yet',
  noneHint:
    'A test needs an earlier window of {{ticker}} that had {{top}} echoes by then. Try a later or shorter window.',
  noneFilteredHint:
    'No earlier window of {{ticker}} had {{top}} echoes within these filters. Go back and remove one.',
} as const;
