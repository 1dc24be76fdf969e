import { resolve } from 'node:path';
import { z } from 'zod';
import * as field from '@/core/records/fields';

const number = z.coerce.number('Must be a number');
const path = z.string().transform((given) => resolve(given));

const addressesOrDomains = z
  .string()
  .toLowerCase()
  .transform((list) => (list.match(/[^\s,;]+/g) ?? []).map((one) => one.replace(/^\*?@/, '')))
  .refine(
    (list) => list.every((one) => field.email.safeParse(one).success || z.regexes.domain.test(one)),
    'Must be e-mail addresses or domains, with commas between',
  );

/** The descriptions are what `--help` prints. */
export const settingsSchema = z
  .object({
    PORT: number.int().min(0).max(65_535).default(8080).describe('Default 8080'),
    HOST: z.string().default('127.0.0.1').describe('Default 127.0.0.1; 0.0.0.0 lets others in'),
    DATA_DIR: path.prefault('data').describe('Holds the database and files; default ./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
      .optional()
      .describe('postgres://user:password@host/name, in place of SQLite'),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'Must start with smtp:// or smtps://')
      .optional()
      .describe('smtps://user:password@host; without it, codes go to the console'),
    MAIL_FROM: z.string().default('inventory@localhost').describe('The sender of mail'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/ })
      .optional()
      .describe('The address given in invites'),
    FOUNDERS: addressesOrDomains
      .optional()
      .describe('The addresses and domains that may create organisations; default anyone'),
    FILES_GB: number
      .positive()
      .default(100)
      .describe('Room for the photos and manuals of each organisation; default 100'),
    TLS_CERT: path.optional().describe('A PEM certificate chain, to serve HTTPS'),
    TLS_KEY: path.optional().describe('Its PEM private key'),
    TRUSTED_PROXIES: number
      .int()
      .min(0)
      .default(0)
      .describe('How many proxies stand in front; default 0'),
    LOG_REQUESTS: z
      .enum(['all', 'refused'])
      .default('refused')
      .describe('all, or refused (the default)'),
    VISION_URL: z
      .url({ protocol: /^https?$/, error: 'Must start with http:// or https://' })
      .optional()
      .describe('An OpenAI-compatible server that reads photos'),
    VISION_MODEL: z.string().optional().describe('The model to ask there'),
    VISION_API_KEY: z.string().optional().describe('Its key, if it needs one'),
    WEB_DIR: path.optional().describe('The web build to serve'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT and TLS_KEY'],
    message: 'Set both or neither',
  })
  .refine(({ VISION_URL, VISION_MODEL }) => !VISION_URL === !VISION_MODEL, {
    path: ['VISION_URL and VISION_MODEL'],
    message: 'Set both or neither',
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('\n'),
  );
}
