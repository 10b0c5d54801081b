import { PassThrough } from 'node:stream';
import {
  matchRequestSchema,
  matchResponseSchema,
  NDJSON_TYPE,
  recordRequestSchema,
  recordResponseSchema,
  shapeRequestSchema,
  shapeResponseSchema,
  summariesQuerySchema,
  summariesResponseSchema,
  type RecordRequest,
} from '@echoes/core';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Market } from '../../market/market';
import { callerOf } from '../devices';
import { toRefusal } from '../errors';
import { sendJson, yieldIfSliceSpent } from '../timeSlices';

const TRIALS_PER_PROGRESS_LINE = 5;

/** The answer begins with the first trial's end, so that a refusal before then keeps its status. */
async function streamRecord(market: Market, request: RecordRequest, reply: FastifyReply): Promise<void> {
  const lines = new PassThrough();
  let begun = false;
  const begin = (): void => {
    if (begun) return;
    begun = true;
    // A compressor or a proxy's buffer would hold the lines back.
    delete reply.request.headers['accept-encoding'];
    void reply.type(NDJSON_TYPE).header('x-accel-buffering', 'no').send(lines);
  };
  const last = await market
    .record(request, callerOf(reply), (progress) => {
      begin();
      if (progress.done % TRIALS_PER_PROGRESS_LINE === 1 && lines.writable)
        lines.write(`${JSON.stringify(progress)}\n`);
    })
    .catch((error: FastifyError) => {
      if (begun) return { error: toRefusal(error, reply.request) };
      // Trials that are still running must not begin a second answer.
      begun = true;
      throw error;
    });
  begin();
  lines.end(`${JSON.stringify(last)}\n`);
  await reply;
}

export const searchRoutes: FastifyPluginCallbackZod<{ market: Market }> = (api, { market }, done) => {
  api.post(
    '/match',
    {
      schema: {
        summary: 'The closest echoes of a window, ranked, with what followed them',
        body: matchRequestSchema,
        response: { 200: matchResponseSchema },
      },
    },
    async ({ body }, reply) => sendJson(reply, await market.matchAsJson(body, callerOf(reply))),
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
    async ({ body }, reply) => sendJson(reply, await market.shapeAsJson(body, callerOf(reply))),
  );

  api.post(
    '/record',
    {
      schema: {
        summary: 'How the echoes of a symbol’s past windows compare with what happened',
        description: `With Accept: ${NDJSON_TYPE}, lines of { done, total } come before the answer.`,
        body: recordRequestSchema,
        response: { 200: recordResponseSchema },
      },
    },
    async ({ body, headers }, reply) =>
      headers.accept?.includes(NDJSON_TYPE)
        ? streamRecord(market, body, reply)
        : market.record(body, callerOf(reply)),
  );

  api.get(
    '/summaries',
    {
      schema: {
        summary: 'What the newest 40 daily candles of each symbol are echoing',
        querystring: summariesQuerySchema,
        response: { 200: summariesResponseSchema },
      },
    },
    async ({ query, installId }) => {
      const summaries = await Promise.all(query.symbolIds.map((id) => market.summary(id, installId)));
      await yieldIfSliceSpent();
      return { summaries };
    },
  );

  done();
};
