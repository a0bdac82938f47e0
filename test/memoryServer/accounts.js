import { randomInt, randomUUID } from 'node:crypto';
import {
  describePerson,
  emailSchema,
  goalSchema,
  missingWorkerFields,
  profileChangesSchema,
  refuseGoal,
  requestChange,
  resetSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
} from '@wendwell/core';

const DONE = [200, { message: 'Done.' }];
const EXISTS = 'Account exists, sign in instead.';
const GENERAL = {
  accountType: 'general',
  workerStatus: 'none',
  employeeNo: null,
  unit: null,
  rejectReason: null,
  isCoordinator: false,
};
const NEW_PROFILE = {
  sex: null,
  heightCm: null,
  activityLevel: null,
  conditions: [],
  units: 'metric',
  sugarUnit: 'mg_dl',
  vegetarian: false,
  ...GENERAL,
};

function refuse(fields) {
  if (fields) throw Object.assign(new Error('Refused'), { fields });
}

function editProfile(user, changes) {
  const { resubmit, ...after } = { ...user.profile, ...changes };
  refuse(missingWorkerFields(after));
  const change = requestChange(user.profile, { ...after, resubmit });
  if (change === 'submit') user.requestId = randomUUID();
  user.profile = {
    ...after,
    ...{ submit: { workerStatus: 'pending', rejectReason: null }, withdraw: GENERAL }[change],
  };
}

export function accountCalls({ clock, users, sessions, lastCodes }) {
  function mailCode(user, purpose) {
    if (!user) return DONE;
    user.codes[purpose] = String(randomInt(1e7, 1e8));
    lastCodes.set(user.profile.email, user.codes[purpose]);
    return DONE;
  }

  function redeem({ email, code }, purpose) {
    const user = users.get(email);
    refuse(user?.codes[purpose] !== code && { code: 'That code is not right.' });
    delete user.codes[purpose];
    user.verified = true;
    return user;
  }

  function endSessionsOf(user) {
    for (const [token, owner] of sessions) if (owner === user) sessions.delete(token);
  }

  function setGoal({ user, body }) {
    const goal = goalSchema.parse(body);
    const metrics = [...(user.rows.metrics?.values() ?? [])];
    refuse(refuseGoal(goal, describePerson({ profile: user.profile, metrics }, clock.now())));
    user.goal = goal;
    return [200, goal];
  }

  return {
    'POST /auth/signup'({ body }) {
      const { email, password, name, birthDate, ...account } = signUpSchema(clock).parse(body);
      if (users.has(email)) return [409, { message: EXISTS, fields: { email: EXISTS } }];
      const user = {
        password,
        codes: {},
        rows: {},
        lastSeq: 0,
        profile: { ...NEW_PROFILE, id: randomUUID(), email, name, birthDate },
      };
      editProfile(user, account);
      users.set(email, user);
      mailCode(user, 'verify');
      return [201, { mailSent: true }];
    },
    'POST /auth/verify': ({ body }) => redeem(verifySchema.parse(body), 'verify') && DONE,
    'POST /auth/resend': ({ body }) => mailCode(users.get(emailSchema.parse(body).email), 'verify'),
    'POST /auth/forgot': ({ body }) => mailCode(users.get(emailSchema.parse(body).email), 'reset'),
    'POST /auth/reset'({ body }) {
      const reset = resetSchema.parse(body);
      const user = Object.assign(redeem(reset, 'reset'), { password: reset.password });
      endSessionsOf(user);
      return DONE;
    },
    'POST /auth/signin'({ body }) {
      const { email, password } = signInSchema.parse(body);
      const user = users.get(email);
      if (user?.password !== password) return [401, { message: 'The e-mail address or the password is not right.' }];
      if (!user.verified) return [403, { message: 'Confirm your e-mail address first.' }];
      const token = randomUUID();
      sessions.set(token, user);
      return [200, { token, userId: user.profile.id }];
    },
    'POST /auth/signout'({ token }) {
      sessions.delete(token);
      return DONE;
    },

    'DELETE /account'({ user }) {
      endSessionsOf(user);
      users.delete(user.profile.email);
      return [204];
    },

    'GET /profile': ({ user }) => [200, user.profile],
    'PUT /profile'({ user, body }) {
      editProfile(user, profileChangesSchema(clock).parse(body));
      if (user.profile.conditions.includes('pregnancy') && user.goal?.type === 'lose') user.goal.type = 'maintain';
      return [200, user.profile];
    },

    'GET /goal': ({ user }) => (user.goal ? [200, user.goal] : [404, { message: 'You have not set a goal.' }]),
    'POST /goal': setGoal,
    'PUT /goal': setGoal,
    'DELETE /goal'({ user }) {
      user.goal = null;
      return [204];
    },
  };
}
