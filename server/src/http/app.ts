import { constants as zlib } from 'node:zlib';
import { Refusal } from '@echoes/core';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Alerts } from '../alerts';
import type { Market } from '../market/market';
import type { Settings } from '../settings';
import { limitRequests, requireInstallId } from './devices';
import { BODY_LIMIT_KB, describeInvalid, sendError } from './errors';
import { alertRoutes } from './routes/alerts';
import { marketRoutes } from './routes/market';
import { serveReference } from './routes/reference';
import { webRoutes } from './routes/web';
import { isLoopback, type Credentials } from './transport';

interface AppOptions extends Pick<Settings, 'rateLimit' | 'proxies'> {
  market: Market;
  alerts: Alerts;
  log?: FastifyBaseLogger;
  https?: Credentials;
  /** The folder of the web build, if there is one. */
  webRoot?: string;
}

/** The page may reach no host but ours. react-native-web writes inline styles, and exports are data or blob addresses. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** An empty value counts as left out, or `to=` would be read as the year 1970. */
function readQuery(text: string): Record<string, string> {
  return Object.fromEntries([...new URLSearchParams(text)].filter(([, value]) => value !== ''));
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    https: options.https ?? null,
    // Fastify's line for each request is at the info level: we keep no record of who looked at what.
    loggerInstance: options.log?.child({}, { level: 'warn' }),
    trustProxy: options.proxies.length > 0 && options.proxies,
    bodyLimit: BODY_LIMIT_KB * 1000,
    requestTimeout: 30_000,
    // A request that arrives on an open connection during a stop is answered, not turned away.
    return503OnClosing: false,
    routerOptions: { querystringParser: readQuery },
    schemaErrorFormatter: describeInvalid,
    frameworkErrors: sendError,
  }) as FastifyInstance;
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(({ method, url }) => {
    throw new Refusal('not_found', `There is no ${method} ${url.split('?')[0]}.`);
  });

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  // Any origin may call: there are no cookies, so a page gains nothing that it does not bring.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
    strictPreflight: false,
  });
  await serveReference(app);

  app.get(
    '/health',
    {
      schema: {
        summary: 'Answers once searches can be answered',
        security: [],
        response: { 200: z.object({ status: z.literal('ok'), generation: z.string() }) },
      },
    },
    () => ({ status: 'ok', generation: options.market.archive.generation }),
  );
  await app.register((api) => deviceRoutes(api, options));
  if (options.webRoot) await app.register(webRoutes, { root: options.webRoot });
  return app;
}

/** The calls that carry an installId. */
async function deviceRoutes(api: FastifyInstance, { market, alerts, rateLimit }: AppOptions): Promise<void> {
  requireInstallId(api);
  if (rateLimit > 0) await limitRequests(api, rateLimit);
  api.removeContentTypeParser('text/plain');
  api.addHook('onRequest', ({ headers, socket }, reply, done) => {
    // Some clients name a type for a body that they do not send, which Fastify would refuse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    // Compressing costs time, and saves none where no network is crossed.
    if (isLoopback(socket.remoteAddress ?? '') && !headers['x-forwarded-for'])
      delete headers['accept-encoding'];
    // No cache knows that the installId tells one device's answers from another's.
    reply.header('cache-control', 'no-store');
    done();
  });
  // Prices are digits, which the higher levels shrink little further at several times the cost.
  await api.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
    // An answer to a search is compressed sooner than it can be handed to another thread and back.
    syncThreshold: 128 * 1024,
  });
  await api.register(marketRoutes, { market });
  await api.register(alertRoutes, { alerts });
}
