import { setMaxListeners } from 'node:events';
import { Refusal } from '@echoes/core';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../market/fairQueue';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's bearer secret, in lower case. Never log it. */
    installId: string;
  }
}

/** An address may send as much as this many devices at their limit, which leaves room for a whole office. */
const DEVICE_LIMITS_PER_ADDRESS = 20;
const CALLERS_REMEMBERED = 100_000;

const installIdSchema = z.guid().toLowerCase();

/** Makes every route of `api` name its device. */
export function requireInstallId(api: FastifyInstance): void {
  api.decorateRequest('installId', '');
  api.addHook('onRequest', (request, _reply, done) => {
    const { data } = installIdSchema.safeParse(request.headers['x-install-id']);
    if (!data) throw new Refusal('bad_request', 'The X-Install-Id header must hold a UUID.');
    request.installId = data;
    done();
  });
}

/** The device that `reply` answers. Its waiting work is dropped when it hangs up. */
export function callerOf({ request, raw }: FastifyReply): Caller {
  const controller = new AbortController();
  // A track record has several trials waiting for each thread.
  setMaxListeners(0, controller.signal);
  if (raw.destroyed) controller.abort();
  raw.once('close', () => raw.writableFinished || controller.abort());
  return { device: request.installId, signal: controller.signal };
}

export async function limitRequests(api: FastifyInstance, perMinute: number): Promise<void> {
  await api.register(rateLimit, { global: false, timeWindow: '1 minute', cache: CALLERS_REMEMBERED });
  // The device comes first, so that one past its own limit spends nothing of its neighbours'.
  const limits = Object.entries({
    device: api.createRateLimit({ max: perMinute, keyGenerator: (request) => request.installId }),
    address: api.createRateLimit({ max: perMinute * DEVICE_LIMITS_PER_ADDRESS }),
  });
  api.addHook('onRequest', async (request, reply) => {
    for (const [caller, count] of limits) {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) continue;
      const seconds = Math.max(1, usage.ttlInSeconds);
      reply.header('retry-after', seconds);
      throw new Refusal('rate_limited', `Too many requests from this ${caller}. Try again in ${seconds} s.`);
    }
  });
}
