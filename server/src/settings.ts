import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import * as z from 'zod';

/** A problem that the operator can fix. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** A catch handler that hands a missing, full, forbidden or damaged file to the operator. */
export function blameDisk(context: string) {
  return (error: unknown): never => {
    const {syscall, code, message} = error as NodeJS.ErrnoException;
    const ofTheDisk = syscall !== undefined || code?.startsWith('SQLITE_');
    throw ofTheDisk ? new OperatorError(`${context}: ${message}`) : error;
  };
}

const portProblem = 'must be a whole number from 0 to 65535';

const addressOrRange = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine(entry => !entry.endsWith('/0'));

export const isLoopback = (host: string) =>
  /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

const schema = z.object({
  PORT: z.coerce
    .number(portProblem)
    .int(portProblem)
    .min(0, portProblem)
    .max(65535, portProblem)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(join(homedir(), '.multi-outlet-pos'))
    .transform(path => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must be an address such as https://pos.example.com'})
    .refine(url => {
      const address = URL.parse(url);
      return address?.protocol !== 'http:' || isLoopback(address.hostname);
    }, 'must start with https://, unless it names this machine')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .refine(
      list => list.every(entry => addressOrRange.safeParse(entry).success),
      'must list the addresses of the proxy, such as 127.0.0.1 or 10.0.0.0/8',
    )
    .optional(),
  SIGNUP: z.enum(['open', 'closed'], 'must be "open" or "closed"').default('open'),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info', 'debug'],
      'must be silent, error, warn, info or debug',
    )
    .default('info'),
});

export type Settings = z.output<typeof schema>;

/** Reads settings from the environment, where an empty value counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(shape: Schema, env: NodeJS.ProcessEnv) {
  const parsed = shape.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings => parseEnvironment(schema, env);
