import { hash } from 'node:crypto';
import { LIMITS } from '@wendwell/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../../errors.js';

const keyOf = (who) => hash('sha256', who);

export const forgetAttempts = (db, who) => db.run(`DELETE FROM attempts WHERE key LIKE '%:' || $1`, [keyOf(who)]);

function counter(db, keyPrefix, points, minutes, advice) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    tableName: 'attempts',
    tableCreated: true,
    keyPrefix,
    points,
    duration: minutes * 60,
  });
  return {
    /** Counts one attempt, and refuses it if it is over the limit. */
    spend: (who) =>
      limiter.consume(keyOf(who)).catch((result) => {
        if (!(result instanceof RateLimiterRes)) throw result;
        const seconds = Math.ceil(result.msBeforeNext / 1000);
        throw new Refusal(429, advice(`${Math.ceil(seconds / 60)} min`), { headers: { 'retry-after': seconds } });
      }),
    refund: (who) => limiter.reward(keyOf(who)),
    clear: (who) => limiter.delete(keyOf(who)),
  };
}

/** Attempt counts, kept in PostgreSQL so that every copy of the server shares them. */
export const createAttempts = (db) => ({
  signIns: counter(
    db,
    'sign-in',
    LIMITS.failedSignIns,
    LIMITS.failedSignInMinutes,
    (wait) => `Too many failed sign-ins. Try again in ${wait}, or reset your password.`,
  ),
  mails: counter(
    db,
    'mail',
    LIMITS.mailsPerHour,
    60,
    (wait) => `We send at most ${LIMITS.mailsPerHour} codes an hour. Use the newest one, or try again in ${wait}.`,
  ),
  signUps: counter(
    db,
    'sign-up',
    LIMITS.signUpsPerAddressPerHour,
    60,
    (wait) => `Too many sign-ups from this network. Try again in ${wait}.`,
  ),
});
