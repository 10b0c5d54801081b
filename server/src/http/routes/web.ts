import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The web build: its files, and its page at every screen address. */
export const webRoutes: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    acceptRanges: false,
    // Validators come from a file's size and time, which two releases of the page can share.
    etag: false,
    lastModified: false,
    cacheControl: false,
    globIgnore: ['**/*.{br,gz}'],
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const screens of ['/app', '/app/*']) {
    app.get(screens, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
};
