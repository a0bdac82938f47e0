import { hash, randomBytes } from 'node:crypto';
import { LIMITS } from '@wendwell/core';
import { Refusal } from '../../errors.js';

const IS_LIVE = `used_at > now() - interval '${LIMITS.idleSessionDays} days'`;

const hashOf = (token) => hash('sha256', token, 'buffer');
const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

/** Returns a new token, or null if the password has changed since it was checked. */
export async function openSession(db, { id, passwordHash }) {
  const token = randomBytes(32).toString('base64url');
  const opened = await db.run(
    `WITH lapsed AS (DELETE FROM sessions WHERE user_id = $1 AND NOT ${IS_LIVE})
     INSERT INTO sessions (token_hash, user_id)
     SELECT $3, id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE`,
    [id, passwordHash, hashOf(token)],
  );
  return opened ? token : null;
}

export const endSession = (db, request) =>
  db.run('DELETE FROM sessions WHERE token_hash = $1', [hashOf(tokenOf(request))]);

export const signedOut = () => new Refusal(401, 'Please sign in again.');

export const isCoordinator = async (db, userId) =>
  (await db.run('SELECT FROM users WHERE id = $1 AND is_coordinator', [userId])) > 0;

export async function requireCoordinator({ server, userId }) {
  if (!(await isCoordinator(server.db, userId))) throw new Refusal(403, 'Only coordinators can do that.');
}

/** Every route needs a session, unless its `config.access` is `public`. `coordinator` needs the flag too. */
export async function requireAccess(request, reply) {
  reply.header('cache-control', 'no-store');
  const { access } = request.routeOptions.config;
  if (access === 'public') return;
  const { db } = request.server;
  const tokenHash = hashOf(tokenOf(request));
  const session = await db.one(
    `SELECT user_id AS "userId", used_at < now() - interval '1 hour' AS stale
     FROM sessions WHERE token_hash = $1 AND ${IS_LIVE}`,
    [tokenHash],
  );
  if (!session) throw signedOut();
  if (session.stale) await db.run('UPDATE sessions SET used_at = now() WHERE token_hash = $1', [tokenHash]);
  request.userId = session.userId;
  if (access === 'coordinator') await requireCoordinator(request);
}
