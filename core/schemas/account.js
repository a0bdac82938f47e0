import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { checkFields, digitsField } from './fields.js';
import { profileSchema } from './profile.js';
import { ACCOUNT_FIELDS, ignoringHiddenWorkerFields, missingWorkerFields } from './worker.js';

const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, { abort: true, error: 'That address is too long.' })
  .regex(z.regexes.html5Email, { abort: true, error: 'Enter an address like name@example.com.' })
  .regex(/@.+\./, 'Enter an address like name@example.com.');

const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(LIMITS.passwordChars, `Use at most ${LIMITS.passwordChars} characters.`);

const newPassword = password
  .min(8, 'Use at least 8 characters.')
  .refine((text) => /\p{L}/u.test(text) && /\p{Nd}/u.test(text), 'Include a letter and a digit.');

const code = digitsField(
  LIMITS.codeDigits,
  LIMITS.codeDigits,
  `Enter the ${LIMITS.codeDigits}-digit code from the e-mail.`,
);

export const emailSchema = z.object({ email });
export const verifySchema = z.object({ email, code });
export const signInSchema = z.object({ email, password });
export const resetSchema = z.object({ email, code, password: newPassword });

export const signUpSchema = (clock) =>
  ignoringHiddenWorkerFields(
    profileSchema(clock)
      .pick({ name: true, birthDate: true })
      .extend({ email, password: newPassword, ...ACCOUNT_FIELDS })
      .superRefine(checkFields(missingWorkerFields)),
  );
