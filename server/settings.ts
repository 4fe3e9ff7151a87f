import { resolve } from 'node:path';
import { isIP } from 'node:net';
import { z } from 'zod/v3';
import { databaseFileIn, type DatabasePlace } from './database/open';
import type { MailSettings } from './mail/smtp';
import { OperatorError } from './OperatorError';

interface Listening {
  host: string;
  port: number;
  trustProxy?: string;
}

const PORT_ADVICE = 'must be a whole number from 0 to 65535';

function isAddressOrRange(text: string): boolean {
  const [address, bits, ...rest] = text.trim().split('/');
  const widest = { 4: 32, 6: 128 }[isIP(address)];
  if (!widest || rest.length > 0) return false;
  return bits === undefined || (/^[1-9]\d*$/.test(bits) && Number(bits) <= widest);
}

const listeningRule = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/, PORT_ADVICE).default('4780').pipe(z.coerce.number().max(65535, PORT_ADVICE)),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isAddressOrRange),
      "must list your proxies' addresses, like 127.0.0.1,10.0.0.0/24",
    )
    .optional(),
});

const databaseRule = z.object({
  DATA_DIR: z.string().default('storelog-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
});

const mailRule = z.object({
  SMTP_URL: z
    .string()
    .refine(
      (url) => /^smtps?:\/\/[^/?]/.test(url) && URL.canParse(url),
      'must look like smtp://user:password@host:587 or smtps://host, with any / ? or # in the password percent-encoded',
    )
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must look like storelog@example.com')
    .optional(),
});

const RETENTION_ADVICE =
  'must be a whole number of days from 1 to 36500, or unset to keep visitors until an admin erases them';

const retentionRule = z.object({
  VISITOR_RETENTION_DAYS: z
    .string()
    .regex(/^\d+$/, RETENTION_ADVICE)
    .pipe(z.coerce.number().min(1, RETENTION_ADVICE).max(36_500, RETENTION_ADVICE))
    .optional(),
});

/** A blank setting is an unset one. A wrong value is never repeated, as it may hold a password. */
function readSettings<Values>(rule: z.ZodType<Values, z.ZodTypeDef, unknown>, environment: NodeJS.ProcessEnv): Values {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = rule.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new OperatorError(`${path[0]} ${message}.`);
}

export function listeningFrom(environment: NodeJS.ProcessEnv): Listening {
  const { HOST, PORT, TRUST_PROXY } = readSettings(listeningRule, environment);
  return { host: HOST, port: PORT, trustProxy: TRUST_PROXY };
}

/** Where the embedded database is or would be, also when PostgreSQL is used instead. */
export function embeddedFileFrom(environment: NodeJS.ProcessEnv): string {
  return databaseFileIn(resolve(readSettings(databaseRule, environment).DATA_DIR));
}

export function databaseFrom(environment: NodeJS.ProcessEnv): DatabasePlace {
  const { DATABASE_URL } = readSettings(databaseRule, environment);
  return DATABASE_URL ? { url: DATABASE_URL } : { file: embeddedFileFrom(environment) };
}

export function mailFrom(environment: NodeJS.ProcessEnv): MailSettings | undefined {
  const { SMTP_URL, MAIL_FROM } = readSettings(mailRule, environment);
  return SMTP_URL ? { url: SMTP_URL, from: MAIL_FROM } : undefined;
}

export function retentionDaysFrom(environment: NodeJS.ProcessEnv): number | undefined {
  return readSettings(retentionRule, environment).VISITOR_RETENTION_DAYS;
}
