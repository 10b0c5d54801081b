import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const MAX_SEARCH_THREADS = 256;

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.number(rule).min(min, rule).max(max, rule));
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** `true` stands for this machine and the private networks, under the names that Fastify knows them by. */
function proxiesOf(setting: string, context: z.RefinementCtx): string[] {
  const { data: trusted } = z.stringbool().safeParse(setting);
  if (trusted !== undefined) return trusted ? ['loopback', 'uniquelocal'] : [];
  const addresses = setting.split(',').map((address) => address.trim());
  if (!z.array(proxyAddress).safeParse(addresses).success) {
    context.addIssue('must be true, or the addresses or ranges of the proxies with commas between');
  }
  return addresses;
}

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(8787),
    HOST: z.union([z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
    DATA_DIR: z.string().default(() => envPaths('echoes', { suffix: '' }).data),
    SEARCH_THREADS: wholeNumber(1, MAX_SEARCH_THREADS).default(availableParallelism),
    RATE_LIMIT: wholeNumber(0, 1_000_000).default(1200),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must read like postgres://user:password@host/database')
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z.string().transform(proxiesOf).default([]),
  })
  .refine((env) => !env.TLS_CERT === !env.TLS_KEY, {
    path: ['TLS_CERT'],
    message: 'and TLS_KEY must be set together',
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    searchThreads: env.SEARCH_THREADS,
    /** Requests a minute per device; 0 turns all rate limits off. */
    rateLimit: env.RATE_LIMIT,
    databaseUrl: env.DATABASE_URL,
    /** Paths of PEM files. */
    tls: env.TLS_CERT && env.TLS_KEY ? { cert: env.TLS_CERT, key: env.TLS_KEY } : undefined,
    /** The addresses and ranges whose forwarding headers are believed. */
    proxies: env.TRUST_PROXY,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error for a bad one names it but not its value, which may be secret. */
export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`${String(error.issues[0].path[0])} ${error.issues[0].message}.`);
  return data;
}
