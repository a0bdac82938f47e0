import { selectList, setList } from '../../database.js';
import { signedOut } from '../auth/sessions.js';

const EDITABLE = [
  'name',
  'sex',
  'birthDate',
  'heightCm',
  'activityLevel',
  'conditions',
  'units',
  'sugarUnit',
  'vegetarian',
];

const READ = `
  SELECT users.id, email, ${selectList([...EDITABLE, 'employeeNo', 'unit', 'rejectReason', 'isCoordinator', 'createdAt'])},
    CASE WHEN status IS NULL THEN 'general' ELSE 'worker' END AS "accountType",
    coalesce(status, 'none') AS "workerStatus"
  FROM users LEFT JOIN worker_requests ON user_id = users.id AND status <> 'withdrawn'
  WHERE users.id = $1`;
const WRITE = `UPDATE users SET ${setList(EDITABLE, 2)} WHERE id = $1`;

export async function readProfile(db, userId) {
  const profile = await db.one(READ, [userId]);
  if (!profile) throw signedOut();
  return profile;
}

/** Reads the profile, and holds back this user's other writes until the transaction ends. */
export async function lockProfile(tx, userId) {
  await tx.run('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return readProfile(tx, userId);
}

export const writeProfile = (tx, profile) => tx.run(WRITE, [profile.id, ...EDITABLE.map((field) => profile[field])]);
