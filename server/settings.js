import 'dotenv/config';
import { z } from 'zod';

const address = (protocol, example) =>
  z.string().refine((text) => protocol.test(text) && URL.canParse(text), `must look like ${example}`);

const SETTINGS = z.object({
  DATABASE_URL: address(/^postgres(ql)?:/, 'postgres://user:password@host:5432/database'),
  SMTP_URL: address(/^smtps?:/, 'smtp://user:password@host:587'),
  MAIL_FROM: z.string().regex(/@/, 'must hold an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535, 'must be a port number').default(3000),
  TRUST_PROXY: z.string().optional(),
  CORS_ORIGIN: z.string().optional(),
});

/** Reads the settings, or only those named. Exits with a line for each one that is missing or wrong. */
export function readSettings(names = Object.keys(SETTINGS.shape)) {
  const given = Object.fromEntries(names.map((name) => [name, process.env[name]?.trim() || undefined]));
  const { data, error } = SETTINGS.pick(Object.fromEntries(names.map((name) => [name, true]))).safeParse(given);
  if (!error) return data;
  for (const {
    path: [name],
    message,
  } of error.issues)
    console.error(`${name} ${given[name] ? message : 'is not set'}.`);
  process.exit(1);
}
