import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.string().min(1).transform(Number).pipe(z.int().min(0).max(65_535)),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SESSION_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  UPLOAD_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names each missing or invalid setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new Error(problems.join('\n'));
}
