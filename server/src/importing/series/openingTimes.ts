// Turns times as written into candles' opening times.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS } from '@echoes/core';
import { floorTo } from '../../archive/timeframes';

/** Minutes; NaN for a zone that does not exist. */
export function zoneOffset(zone: string, time: number): number {
  return /^[+-]\d\d:?\d\d$|^[a-z][\w/]*(-[a-z][\w/-]*)?$|^Etc\/GMT[+-]\d+$/i.test(zone)
    ? tzOffset(zone, new Date(time))
    : NaN;
}

/** Asks for the offset only where it differs between the two ends of a day. */
export function offsetsIn(zone: string): (time: number) => number {
  const byDay = new Map<number, number>();
  const atMidnight = (day: number): number => {
    if (!byDay.has(day)) byDay.set(day, zoneOffset(zone, day));
    return byDay.get(day) as number;
  };
  return (time) => {
    const day = floorTo(time, DAY_MS);
    return (
      MINUTE_MS * (atMidnight(day) === atMidnight(day + DAY_MS) ? atMidnight(day) : zoneOffset(zone, time))
    );
  };
}

export function instants(walls: Float64Array, offsets: Float64Array, zone?: string): Float64Array {
  if (zone === undefined) return walls.map((wall, i) => wall - (offsets[i] || 0));
  const offsetAt = offsetsIn(zone);
  const newestFirst = walls[0] > walls[walls.length - 1];
  const seenOnce = new Set<number>();
  return walls.map((wall, i) => {
    if (!Number.isNaN(offsets[i])) return wall - offsets[i];
    const readings = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)].map((offset) => wall - offset);
    const [earlier, later] = readings.filter((time) => time + offsetAt(time) === wall);
    if (later === undefined || earlier === later) return earlier ?? readings[0];
    // When the clocks go back, an hour is written twice.
    const again = seenOnce.has(wall);
    seenOnce.add(wall);
    return again === newestFirst ? earlier : later;
  });
}
