import { firstBreak, indexAtOrBefore, outcomeAfter, shouldFire, type SeriesQuery } from '@echoes/core';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Archive } from '../archive/types';
import type { Database, Tables } from '../db/database';
import { alerts, type AlertRow } from '../db/schema';
import type { Market } from '../market/market';
import { newestCandleTime, projectNewest } from './prices';
import { toAlert } from './rows';
import { saveResults, type Rule } from './checkResults';

/** The alerts of one type on one series, which are checked together. It names no device. */
export type AlertGroup = SeriesQuery & Pick<AlertRow, 'type'>;

/** Alerts per transaction, which keeps the database free for requests in between. */
const BATCH = 250;

/** Whether an alert needs a check, given the time of its series' newest candle, or null if the series is gone. */
function isDue(newest: SQL): SQL {
  const lastT = sql`(${newest})::bigint`;
  return sql`case ${alerts.state}
    when 'watching' then ${lastT} is null or (${alerts.active} and ${alerts.checkedT} <> ${lastT})
    when 'expired' then ${lastT} is not null and (${alerts.type} = 'projection' or ${alerts.checkedT} <> ${lastT})
  end`;
}

function isOn({ active, pauseAt }: AlertRow, now: number): boolean {
  return active && (pauseAt ?? Infinity) > now;
}

/** Checks each alert once per newest candle, however often and by however many servers it is asked to. */
export class AlertChecker {
  constructor(
    private readonly database: Database,
    private readonly market: Market,
    /** Whether no later import has been published. */
    private readonly isLatest: (archive: Archive) => Promise<boolean>,
  ) {}

  /** False while this server has yet to switch to the newest prices. */
  isReady(): Promise<boolean> {
    return this.isLatest(this.market.archive);
  }

  /** Pauses the alerts whose time has come, then finds the groups that hold an alert which `isDue`. */
  dueGroups(): Promise<AlertGroup[]> {
    const group = { symbolId: alerts.symbolId, timeframe: alerts.timeframe, type: alerts.type };
    return this.database.use(async (tables) => {
      await tables
        .update(alerts)
        .set({ active: false })
        .where(and(eq(alerts.active, true), lte(alerts.pauseAt, Date.now())));
      const lastTimes = (await tables.selectDistinct(group).from(alerts)).map((series) => [
        `${series.symbolId} ${series.timeframe}`,
        newestCandleTime(this.market.archive, series),
      ]);
      const bySeries = JSON.stringify(Object.fromEntries(lastTimes));
      const lastT = sql`${bySeries}::jsonb ->> (${alerts.symbolId} || ' ' || ${alerts.timeframe})`;
      // Servers that share the database go in different orders, so each skips what another has done.
      return tables
        .select(group)
        .from(alerts)
        .where(isDue(lastT))
        .groupBy(...Object.values(group))
        .orderBy(sql`random()`);
    });
  }

  async check(group: AlertGroup): Promise<void> {
    const { archive } = this.market;
    const lastT = newestCandleTime(archive, group);
    const due = and(
      eq(alerts.symbolId, group.symbolId),
      eq(alerts.timeframe, group.timeframe),
      eq(alerts.type, group.type),
      isDue(sql`${lastT ?? null}`),
    );
    if ((await this.database.use(async (tables) => tables.$count(alerts, due))) === 0) return;
    const rule: Rule = lastT === undefined ? () => 'expired' : await this.ruleFor(group, archive);
    let checked: number;
    do {
      checked = await this.database.transaction(async (tables) => {
        const rows = await this.lockBatch(tables, due);
        // Asked with the rows in hand: none of them can then stem from prices that this server has not seen.
        if (rows.length === 0 || !(await this.isLatest(archive))) return 0;
        await saveResults(tables, rows, rule, lastT);
        return rows.length;
      });
    } while (checked === BATCH);
  }

  /** Whoever waits for these locks finds the rows no longer due. Deletion locks in the same order. */
  private lockBatch(tables: Tables, due: SQL | undefined): Promise<AlertRow[]> {
    return tables
      .select()
      .from(alerts)
      .where(due)
      .orderBy(alerts.deviceId, alerts.id)
      .limit(BATCH)
      .for('update');
  }

  private async ruleFor({ type, symbolId, timeframe }: AlertGroup, archive: Archive): Promise<Rule> {
    if (type === 'projection') {
      const projection = await projectNewest(this.market, { symbolId, timeframe });
      return (row, now) => {
        // A series that has come back as it was, or shorter, has no new candle.
        if (!projection || !isOn(row, now) || projection.window.endT <= row.checkedT) return 'waiting';
        return shouldFire(toAlert(row, now), projection, now) ? { type, ...projection } : 'waiting';
      };
    }
    const prices = await archive.readSeries(symbolId, timeframe);
    return (row, now) => {
      const { window } = row;
      if (!window) return 'expired';
      const end = indexAtOrBefore(prices.t, window.endT);
      if (end + window.horizon >= prices.t.length) return 'waiting';
      if (prices.t[end] !== window.endT) return 'expired';
      if (!isOn(row, now)) return 'waiting';
      const outcome = outcomeAfter(prices, timeframe, end, window.horizon);
      const outcomeBreak = firstBreak(prices, timeframe, end, end + window.horizon);
      return { type, window, realisedMovePct: outcome?.forwardReturnPct ?? null, outcomeBreak };
    };
  }
}
