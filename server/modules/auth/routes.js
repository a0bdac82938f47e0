import { randomUUID } from 'node:crypto';
import argon2 from '@node-rs/argon2';
import { emailSchema, resetSchema, signInSchema, signUpSchema, verifySchema } from '@wendwell/core';
import { z } from 'zod';
import { Refusal } from '../../errors.js';
import { submitRequest } from '../requests/queries.js';
import { createAttempts } from './attempts.js';
import { createCodes } from './codes.js';
import { endSession, openSession } from './sessions.js';

const EXISTS = 'Account exists, sign in instead.';
const WRONG_PASSWORD = 'The e-mail address or the password is not right.';
const NO_MAIL = 'We couldn’t send the e-mail just now. Ask for a new code in a minute.';

const notice = z.object({ message: z.string() });
const open = (summary, body, response = { 200: notice }) => ({
  config: { access: 'public' },
  schema: { summary, body, response },
});

// Keyboards differ in how they compose accented letters.
const hashPassword = (password) => argon2.hash(password.normalize());
const isPassword = (passwordHash, password) => argon2.verify(passwordHash, password.normalize());

export async function authRoutes(app) {
  const { db, clock } = app;
  const attempts = createAttempts(db);
  const codes = createCodes(app, attempts);
  // Checked in place of a missing account's, so that both take as long.
  const decoyHash = await hashPassword(randomUUID());

  const findUser = (email) =>
    db.one('SELECT id, password_hash AS "passwordHash", verified FROM users WHERE email = $1', [email]);

  async function offerCode(email, purpose, isDue) {
    if (isDue && !(await codes.mail(email, purpose))) throw new Refusal(503, NO_MAIL);
    return { message: 'If that address needs a code, one is on its way.' };
  }

  app.post(
    '/auth/signup',
    open('Create an account, and mail its code', signUpSchema(clock), {
      201: notice.extend({ mailSent: z.boolean() }),
    }),
    async ({ body, ip }, reply) => {
      await attempts.signUps.spend(ip);
      const passwordHash = await hashPassword(body.password);
      await db.transaction(async (tx) => {
        const user = await tx.one(
          `INSERT INTO users (email, password_hash, name, birth_date) VALUES ($1, $2, $3, $4)
           ON CONFLICT (email) DO NOTHING RETURNING id`,
          [body.email, passwordHash, body.name, body.birthDate],
        );
        if (!user) throw new Refusal(409, EXISTS, { fields: { email: EXISTS } });
        if (body.accountType === 'worker') await submitRequest(tx, user.id, body);
      });
      const mailSent = await codes.mail(body.email, 'verify');
      return reply
        .code(201)
        .send({ mailSent, message: `Your account is made. ${mailSent ? 'We have sent you a code.' : NO_MAIL}` });
    },
  );

  app.post('/auth/verify', open('Confirm an address with its code', verifySchema), async ({ body }) => {
    const userId = await codes.redeem(body.email, 'verify', body.code);
    await db.run('UPDATE users SET verified = true WHERE id = $1', [userId]);
    return { message: 'Your address is confirmed.' };
  });

  app.post('/auth/resend', open('Mail a new code to an unconfirmed address', emailSchema), async ({ body }) =>
    offerCode(body.email, 'verify', (await findUser(body.email))?.verified === false),
  );

  app.post('/auth/forgot', open('Mail a code for a new password', emailSchema), async ({ body }) =>
    offerCode(body.email, 'reset', await findUser(body.email)),
  );

  app.post('/auth/reset', open('Set a new password, and end every session', resetSchema), async ({ body }) => {
    const userId = await codes.redeem(body.email, 'reset', body.code);
    const passwordHash = await hashPassword(body.password);
    await db.transaction(async (tx) => {
      await tx.run('UPDATE users SET password_hash = $2, verified = true WHERE id = $1', [userId, passwordHash]);
      await tx.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
    });
    await attempts.signIns.clear(body.email);
    return { message: 'Your password is changed.' };
  });

  app.post(
    '/auth/signin',
    open('Open a session. 403 until the address is confirmed', signInSchema, {
      200: z.object({ token: z.string(), userId: z.guid() }),
    }),
    async ({ body: { email, password } }) => {
      // Counted before the check, so that guesses sent all at once can't pass the limit.
      await attempts.signIns.spend(email);
      const user = await findUser(email);
      if (!(await isPassword(user?.passwordHash ?? decoyHash, password))) throw new Refusal(401, WRONG_PASSWORD);
      await attempts.signIns.clear(email);
      if (!user.verified) throw new Refusal(403, 'Confirm your e-mail address first.');
      const token = await openSession(db, user);
      if (!token) throw new Refusal(401, WRONG_PASSWORD);
      return { token, userId: user.id };
    },
  );

  app.post('/auth/signout', { schema: { summary: 'End this session', response: { 200: notice } } }, async (request) => {
    await endSession(db, request);
    return { message: 'You are signed out.' };
  });
}
