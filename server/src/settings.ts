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

/** How many proxies stand in front, or their addresses. */
const trustProxySchema = z.union(
  [
    z.stringbool().transform(Number),
    wholeNumber(0, 9),
    z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .refine((addresses) => addresses.every((address) => proxyAddress.safeParse(address).success), {
        abort: true,
      }),
  ],
  'must be true, the number of proxies, or their addresses with commas between',
);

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
    TRUST_PROXY: trustProxySchema.default(0),
  })
  .refine((env) => !env.TLS_CERT === !env.TLS_KEY, {
    path: ['TLS_CERT'],
    message: 'and TLS_KEY must be set together',
  });

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  searchThreads: number;
  /** Requests a minute per device; 0 turns all rate limits off. */
  rateLimit: number;
  databaseUrl: string | undefined;
  /** Paths of PEM files. */
  tls: { cert: string; key: string } | undefined;
  /** The number of proxies in front (0 for none), or their addresses and ranges. */
  trustProxy: number | string[];
}

/** An empty variable counts as unset. The error for a bad one names it but not its value, which may be secret. */
export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`${String(error.issues[0].path[0])} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    searchThreads: data.SEARCH_THREADS,
    rateLimit: data.RATE_LIMIT,
    databaseUrl: data.DATABASE_URL,
    tls: data.TLS_CERT && data.TLS_KEY ? { cert: data.TLS_CERT, key: data.TLS_KEY } : undefined,
    trustProxy: data.TRUST_PROXY,
  };
}
