import {
  archiveStateSchema,
  candlesQuerySchema,
  candlesResponseSchema,
  overviewResponseSchema,
  seriesQuerySchema,
  symbolsQuerySchema,
  symbolsResponseSchema,
} from '@echoes/core';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { FairQueue } from '../../market/fairQueue';
import type { Market } from '../../market/market';
import { callerOf } from '../devices';
import { sendJson, streamCandles, yieldIfSliceSpent } from '../timeSlices';
import { searchRoutes } from './search';

/** A read of up to this many candles costs 1 and is sent in one piece. */
const PAGE_CANDLES = 1000;

/** A read holds its whole series in memory, until a long answer has been sent. */
const READ_LIMITS = { slots: 32, slotsPerDevice: 2, capacity: 20_000 };

export const marketRoutes: FastifyPluginAsyncZod<{ market: Market }> = async (api, { market }) => {
  const reads = new FairQueue(READ_LIMITS);
  const readPage = <Answer>(reply: FastifyReply, read: () => Promise<Answer>): Promise<Answer> =>
    reads.run(callerOf(reply), 1, () => yieldIfSliceSpent().then(read));
  // These answers hold thousands of numbers that the types already vouch for, so zod does not check them again.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  api.get(
    '/archive',
    {
      schema: {
        summary: 'How much the archive holds, and how new it is',
        response: { 200: archiveStateSchema },
      },
    },
    () => market.state(),
  );

  api.get(
    '/symbols',
    {
      schema: {
        summary: 'Find symbols by ticker or name, best first; the popular picks when q is empty',
        querystring: symbolsQuerySchema,
        response: { 200: symbolsResponseSchema },
      },
    },
    ({ query }) => yieldIfSliceSpent().then(() => market.symbols(query.q)),
  );

  api.get(
    '/candles',
    {
      schema: {
        summary: 'The candles of a series, oldest first, with both ends of the range included',
        querystring: candlesQuerySchema,
        response: { 200: candlesResponseSchema },
      },
    },
    async ({ query }, reply) => {
      const pages = Math.ceil(market.candlesAtMost(query) / PAGE_CANDLES);
      if (pages <= 1) return readPage(reply, () => market.candles(query));
      await reads.run(callerOf(reply), pages, async () => {
        const json = streamCandles(await market.candlePage(query));
        void sendJson(reply, json);
        await new Promise((resolve) => json.once('close', resolve));
      });
      return reply;
    },
  );

  api.get(
    '/overview',
    {
      schema: {
        summary: 'A whole series thinned to a few hundred closes',
        querystring: seriesQuerySchema,
        response: { 200: overviewResponseSchema },
      },
    },
    ({ query }, reply) => readPage(reply, () => market.overview(query)),
  );

  await api.register(searchRoutes, { market });
};
