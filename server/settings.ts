import { resolve } from 'node:path';
import { z } from 'zod';

const path = z.string().transform((given) => resolve(given));

const schema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: path.prefault('data'),
    WEB_DIR: path.optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
      .optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'Must start with smtp:// or smtps://')
      .optional(),
    MAIL_FROM: z.string().default('inventory@localhost'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TLS_CERT: path.optional(),
    TLS_KEY: path.optional(),
    VISION_URL: z
      .url({ protocol: /^https?$/, error: 'Must start with http:// or https://' })
      .optional(),
    VISION_MODEL: z.string().optional(),
    VISION_API_KEY: z.string().optional(),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_REQUESTS: z.enum(['all', 'refused']).default('refused'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT and TLS_KEY'],
    message: 'Set both or neither',
  })
  .refine(({ VISION_URL, VISION_MODEL }) => !VISION_URL === !VISION_MODEL, {
    path: ['VISION_URL and VISION_MODEL'],
    message: 'Set both or neither',
  });

export type Settings = z.infer<typeof schema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('\n'),
  );
}
