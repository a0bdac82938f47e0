import { emailSchema } from '@wendwell/core';
import { runCommand } from './run.js';

await runCommand(async (tx) => {
  const [action, address] = process.argv.slice(2);
  const email = emailSchema.safeParse({ email: address }).data?.email;
  if (!email || !['grant', 'withdraw'].includes(action))
    throw new Error('Usage: npm run coordinator -- grant|withdraw name@example.com');

  const user = await tx.one('UPDATE users SET is_coordinator = $2 WHERE email = $1 AND verified RETURNING id', [
    email,
    action === 'grant',
  ]);
  if (!user) throw new Error(`No confirmed account has the address ${email}.`);
  if (action === 'withdraw') return `${email} is no longer a coordinator.`;

  // The first coordinator has nobody else to approve them.
  const isWorker = await tx.run(
    `UPDATE worker_requests SET status = 'approved', reject_reason = NULL WHERE user_id = $1 AND status <> 'withdrawn'`,
    [user.id],
  );
  if (!isWorker) throw new Error(`${email} is a General account. They must choose Worker in Edit Profile first.`);
  return `${email} is now a coordinator.`;
});
