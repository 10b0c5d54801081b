export const echo = {
  untitled: 'Echo',
  position: 'Echo {{position}} of {{total}}',
  ofWindow: '{{ticker}} · {{length}} × {{timeframe}} to {{date}}',
  ofShape: 'Your drawn shape',
  previous: 'Previous echo',
  next: 'Next echo',
  pager: 'Echoes over your chart',
  rank: 'Rank {{rank}}',
  missing: 'That echo is not among the results',
  missingHint: 'The prices may have changed. This is the most similar one.',
  chart: 'Chart of {{ticker}}, {{dates}}, over your shape. It then moved {{move}}.',
  horizon: '+{{horizon}}',
  legend: {
    shape: 'Your shape',
    echo: 'Echo',
    fitted: 'Echo, fitted',
    forward: 'What followed',
    median: 'Top {{top}} median',
    band: 'Middle half',
    realised: '{{ticker}} really did',
  },
  realised: {
    whole: 'What {{ticker}} really did next',
    partial: '{{ticker}} so far, {{passed}} of {{horizon}} candles',
  },
  explain: '{{spoken}}. Explain',
  thisEcho: 'After this echo · {{horizon}} candles',
  top: 'After the top {{top}}',
  context: 'Market context',
  columns: { echo: 'This echo', own: 'Yours', top: 'Top {{top}}' },
  share: '{{part}} of {{total}}',
  medianNote: 'median',
  unknown: 'Unknown',
  mixed: 'Mixed',
  trend: { up: 'Uptrend', down: 'Downtrend', flat: 'Flat' },
  volatility: { low: 'Low', normal: 'Normal', high: 'High' },
  range: '{{low}} to {{high}}',
  episodes_one: 'Once, {{years}}',
  episodes_other: '{{count}} in {{years}}',
  later: '{{later}} of these {{total}} came after your window',
  interval: {
    holds: 'About the usual rate: the 95% interval, {{low}}–{{high}}%, holds the usual {{baseline}}%.',
    above: 'More rose than usual: the 95% interval, {{low}}–{{high}}%, lies above the usual {{baseline}}%.',
    below: 'Fewer rose than usual: the 95% interval, {{low}}–{{high}}%, lies below the usual {{baseline}}%.',
    alone: 'The 95% interval is {{low}}–{{high}}%.',
  },
  figure: {
    similarity: {
      label: 'Similarity',
      tip: 'How closely the two lines of closes rise and fall together: their correlation, out of 100. It ignores price level and size of move, and is not the chance of anything.',
    },
    move: {
      label: 'Move',
      tip: 'The change from this echo’s last close to the close at the end of the horizon. The dashed line shows the same percentage moves.',
    },
    best: {
      label: 'Best',
      tip: 'The highest high during the horizon, against this echo’s last close. The dashed line joins closes, so it may not reach this far.',
    },
    worst: {
      label: 'Worst',
      tip: 'The lowest low during the horizon, against this echo’s last close. The dashed line joins closes, so it may not reach this far.',
    },
    baseline: {
      label: 'Against the usual rate',
      tip: 'The usual rate is how often price rose over this many candles in all the history searched, whatever the shape. So few echoes fix their own rate only loosely: the 95% (Wilson) interval is the range of rates that could have given this count. When it holds the usual rate, the difference may be chance. Chance alone makes it miss in about one search in twenty.\n\nOn the bar, the dot is these echoes’ rate, the blue stretch is its interval, and the tick is the usual rate.',
    },
    up: {
      label: 'Up',
      tip: 'The share of the most similar echoes that closed higher at the end of the horizon.',
    },
    down: {
      label: 'Down',
      tip: 'The share of the most similar echoes that closed lower, or unchanged, at the end of the horizon.',
    },
    median: {
      label: 'Median',
      tip: 'The middle move: half of these echoes did better and half did worse. One huge move cannot pull it, as it would an average.',
    },
    quartiles: {
      label: 'Middle half',
      tip: 'The 25th to the 75th percentile of the moves, shaded on the chart. As many echoes ended outside this range as inside it.',
    },
    frequency: {
      label: 'Frequency',
      tip: 'The separate episodes listed, and the years that they span. Charts that shared most of the same dates count once. The list stops at 50, so the shape may be more common.',
    },
    size: {
      label: 'Window move',
      tip: 'The change from the window’s first close to its last. Matching ignores size, so a 5% dip can echo a 50% crash; the Similar size filter keeps them apart.',
    },
    trend: {
      label: 'Trend',
      tip: 'The slope of the 50-candle average at the window’s end: up above +0.05% a candle, down below −0.05%, and flat between.',
    },
    volatility: {
      label: 'Volatility',
      tip: 'The 14-candle average true range as a share of price, ranked within that symbol’s own history: its calmest third is low and its wildest third is high.',
    },
    realised: {
      label: 'What really followed',
      tip: 'The real move of your own symbol from the window’s last close. It is one outcome, and says little about how well echoes work.',
    },
    later: {
      label: 'Echoes from later on',
      tip: 'The search covers all history, so a past window also finds echoes that nobody could have known at the time. The Earlier only filter keeps those that had played out by the window’s end.',
    },
    survivors: {
      label: 'Survivors flatter these outcomes',
      tip: 'The archive holds companies and coins that are still around. Those that failed or were delisted are missing, with their falls, so both the echoes and the usual rate look better than the past really was.',
    },
  },
} as const;
