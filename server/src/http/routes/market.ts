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
import type { SearchEngine, Searches } from '@echoes/engine';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Market } from '../../market/market';
import { CANDLES_PER_CHUNK, yieldIfSliceSpent, streamCandles } from '../timeSlices';

const JSON_TYPE = 'application/json; charset=utf-8';

/** Runs a search that is dropped if its client hangs up first. */
async function answerSearch<Name extends keyof Searches>(
  engine: SearchEngine,
  name: Name,
  request: Searches[Name]['request'],
  reply: FastifyReply,
): Promise<void> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  reply.raw.once('close', abort);
  const json = await engine
    .searchAsJson(name, request, controller.signal)
    .catch((error: unknown) => {
      throw controller.signal.aborted ? new Refusal('busy', 'The search was dropped.') : error;
    })
    .finally(() => reply.raw.off('close', abort));
  await reply.type(JSON_TYPE).send(json);
}

export const marketRoutes: FastifyPluginCallbackZod<{ market: Market }> = (api, { market }, done) => {
  // These answers hold thousands of numbers that the types already vouch for, so zod does not check them again.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  api.addHook('preSerialization', yieldIfSliceSpent);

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
      if (answer.candles.length <= CANDLES_PER_CHUNK) return answer;
      return (reply as FastifyReply).type(JSON_TYPE).send(streamCandles(answer));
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
    ({ body }, reply) => answerSearch(market.engine, 'match', body, reply),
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
    ({ body }, reply) => answerSearch(market.engine, 'shape', body, reply),
  );

  done();
};
