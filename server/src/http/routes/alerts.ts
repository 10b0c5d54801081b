import {
  alertBodySchema,
  alertSchema,
  alertsResponseSchema,
  deletionResponseSchema,
  deviceBodySchema,
  eventsResponseSchema,
  idParamsSchema,
  Refusal,
} from '@echoes/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Alerts } from '../../alerts';
import type { DeviceStore } from '../../alerts/store';

const NO_CONTENT = { 204: z.undefined().describe('Done, also if there was nothing to do') };

export const alertRoutes: FastifyPluginCallbackZod<{ alerts: Alerts }> = (api, { alerts }, done) => {
  const recordsOf = async (request: FastifyRequest): Promise<DeviceStore | undefined> =>
    (await alerts.openIfUsed())?.device(request);

  api.get(
    '/alerts',
    { schema: { summary: 'This device’s alerts', response: { 200: alertsResponseSchema } } },
    async (request) => ({ alerts: (await (await recordsOf(request))?.alerts()) ?? [] }),
  );

  api.put(
    '/alerts/:id',
    {
      schema: {
        summary: 'Create or change an alert; sending it again changes nothing',
        params: idParamsSchema,
        body: alertBodySchema,
        response: { 200: alertSchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      if ((request.body.id ?? id) !== id)
        throw new Refusal('bad_request', 'id must be the one in the address.');
      return (await alerts.open()).save(request, id, request.body);
    },
  );

  api.delete(
    '/alerts/:id',
    { schema: { summary: 'Delete an alert and its events', params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await (await recordsOf(request))?.deleteAlert(request.params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/events',
    { schema: { summary: 'This device’s unacknowledged events', response: { 200: eventsResponseSchema } } },
    async (request) => ({ events: (await (await recordsOf(request))?.events()) ?? [] }),
  );

  api.delete(
    '/events/:id',
    { schema: { summary: 'Acknowledge an event', params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await (await recordsOf(request))?.acknowledge(request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/device',
    { schema: { summary: 'Register the push token', body: deviceBodySchema, response: NO_CONTENT } },
    async (request, reply) => {
      await (await alerts.open()).device(request).register(request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/deletion',
    {
      schema: { summary: 'Erase all that is held of this device', response: { 200: deletionResponseSchema } },
    },
    async (request) => {
      await (await recordsOf(request))?.erase();
      return { deleted: true as const };
    },
  );

  done();
};
