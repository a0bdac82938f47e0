import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { profileSchema } from './profile.js';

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

const CODE_MESSAGE = `Enter the ${LIMITS.codeDigits}-digit code from the e-mail.`;
const code = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_MESSAGE);

export const emailSchema = z.object({ email });
export const verifySchema = z.object({ email, code });
export const signInSchema = z.object({ email, password });
export const resetSchema = z.object({ email, code, password: newPassword });

export const signUpSchema = (clock) =>
  profileSchema(clock)
    .pick({ name: true, birthDate: true })
    .extend({ email, password: newPassword, accountType: z.enum(['general'], 'Choose an account type.') });
