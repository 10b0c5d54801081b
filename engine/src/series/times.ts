/** How many of the ascending `times` come before `time`. */
export function countBefore(times: Float64Array, time: number, from = 0, to = times.length): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low - from;
}

/** The index of the candle that opens at `time`, or -1. */
export function indexOfTime(times: Float64Array, time: number): number {
  const index = countBefore(times, time);
  return times[index] === time ? index : -1;
}
