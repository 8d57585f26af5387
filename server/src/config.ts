import { z } from 'zod';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const originSchema = z
  .string()
  .regex(/^https?:\/\/[^/*\s]+$/, 'must be an origin like https://camera.example.com');
const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('must be a URL like postgresql://user@host/database')
      .regex(/^postgres(ql)?:\/\//),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    ALLOWED_ORIGINS: listSchema.pipe(z.array(originSchema)).optional(),
    TRUSTED_PROXIES: listSchema.pipe(z.array(addressRangeSchema)).optional(),
    // An app posts at most once a second, and a carrier can put 1,000 of them behind one address.
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60_000),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    allowedOrigins: environment.ALLOWED_ORIGINS ?? [LOOPBACK_ORIGIN_PATTERN],
    trustedProxies: environment.TRUSTED_PROXIES,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logLevel: environment.LOG_LEVEL,
  }));

export type ServerConfig = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. The error omits values, because one holds a password. */
export function parseConfig(variables: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return data;
}
