import {
  candlesQuerySchema,
  candlesResponseSchema,
  matchRequestSchema,
  matchResponseSchema,
  overviewResponseSchema,
  Refusal,
  seriesQuerySchema,
  shapeRequestSchema,
  shapeResponseSchema,
  symbolsQuerySchema,
  symbolsResponseSchema,
} from '@echoes/core';
import type { SearchOptions } from '@echoes/engine';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Market } from '../../market/market';
import { CANDLES_PER_TURN, takeTurn, streamCandles } from '../turns';

/** Runs a search that is dropped if its client hangs up first. */
async function whileConnected<T>(
  reply: FastifyReply,
  search: (options: SearchOptions) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  reply.raw.once('close', abort);
  try {
    return await search({ signal: controller.signal });
  } catch (error) {
    throw controller.signal.aborted ? new Refusal('busy', 'The search was dropped.') : error;
  } finally {
    reply.raw.off('close', abort);
  }
}

export const marketRoutes: FastifyPluginCallbackZod<{ market: Market }> = (api, { market }, done) => {
  // These answers hold thousands of numbers that the types already vouch for, so zod does not check them again.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  api.addHook('preSerialization', takeTurn);

  api.get(
    '/symbols',
    {
      schema: {
        summary: 'Find symbols by ticker or name, best first; the popular picks when q is empty',
        querystring: symbolsQuerySchema,
        response: { 200: symbolsResponseSchema },
      },
    },
    ({ query }) => market.symbols(query.q),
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
      const answer = await market.candles(query);
      if (answer.candles.length <= CANDLES_PER_TURN) return answer;
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(streamCandles(answer));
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
    ({ query }) => market.overview(query),
  );

  api.post(
    '/match',
    {
      schema: {
        summary: 'The closest echoes of a window, ranked, with what followed them',
        body: matchRequestSchema,
        response: { 200: matchResponseSchema },
      },
    },
    ({ body }, reply) => whileConnected(reply, (options) => market.match(body, options)),
  );

  api.post(
    '/shape',
    {
      schema: {
        summary: 'The charts that trace a drawn shape, today or in history',
        body: shapeRequestSchema,
        response: { 200: shapeResponseSchema },
      },
    },
    ({ body }, reply) => whileConnected(reply, (options) => market.shape(body, options)),
  );

  done();
};
