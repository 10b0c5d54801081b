import { errorResponseSchema } from '@echoes/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../../package.json';

/** Serves an OpenAPI document made from the schemas of the routes added after this call. */
export async function serveReference(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Echoes',
        version,
        description: 'Historical chart pattern search, for research and education. Not financial advice.',
      },
      components: {
        securitySchemes: {
          installId: {
            type: 'apiKey',
            in: 'header',
            name: 'X-Install-Id',
            description: 'A random UUID that the device makes once and keeps secret.',
          },
        },
      },
      security: [{ installId: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response as object), default: errorResponseSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
