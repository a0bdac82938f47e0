import { hash, randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '@wendwell/core';
import { invalid } from '../../errors.js';

const ANSWER_WITHIN_MS = 4000;

const WORDING = {
  verify: { subject: 'Confirm your e-mail address for Wendwell', use: 'confirm your e-mail address' },
  reset: { subject: 'Reset your Wendwell password', use: 'choose a new password' },
};

const letter = (purpose, code) => ({
  subject: WORDING[purpose].subject,
  text: [
    `Enter this code in Wendwell to ${WORDING[purpose].use}:`,
    code,
    `It works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
  ].join('\n\n'),
});

const hashOf = (email, code) => hash('sha256', `${email} ${code}`, 'buffer');

/** One-time codes that prove that someone reads a mailbox. */
export function createCodes({ db, mailer, log }, attempts) {
  // The code is stored once it is on its way, so a failed mail neither cancels the last code nor earns more guesses.
  async function deliver(email, purpose) {
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    await mailer.sendMail({ to: { address: email }, ...letter(purpose, code) }).catch(async (error) => {
      await attempts.mails.refund(email);
      throw error;
    });
    await db.run(
      `INSERT INTO codes (user_id, purpose, code_hash, expires_at)
       SELECT id, $2, $3, now() + interval '${LIMITS.codeMinutes} minutes' FROM users WHERE email = $1
       ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = excluded.expires_at, tries = 0`,
      [email, purpose, hashOf(email, code)],
    );
    return true;
  }

  /** Tells whether the mail went out. A slow mail server is left to finish after the answer. */
  async function mail(email, purpose) {
    await attempts.mails.spend(email);
    const delivery = deliver(email, purpose).catch((err) => {
      log.error({ err }, 'A code could not be mailed');
      return false;
    });
    return Promise.race([delivery, setTimeout(ANSWER_WITHIN_MS, false, { ref: false })]);
  }

  /** Uses up a right code, and returns its user's id. */
  async function redeem(email, purpose, code) {
    const codeHash = hashOf(email, code);
    const live = await db.one(
      `UPDATE codes SET tries = tries + 1 FROM users
       WHERE users.id = user_id AND email = $1 AND purpose = $2 AND tries < ${LIMITS.codeTries} AND expires_at > now()
       RETURNING user_id AS "userId"`,
      [email, purpose],
    );
    if (!live) throw invalid({ code: 'This code no longer works. Ask for a new one.' });
    const used = await db.run('DELETE FROM codes WHERE user_id = $1 AND purpose = $2 AND code_hash = $3', [
      live.userId,
      purpose,
      codeHash,
    ]);
    if (!used) throw invalid({ code: 'That code is not right. Check the newest e-mail.' });
    return live.userId;
  }

  return { mail, redeem };
}
