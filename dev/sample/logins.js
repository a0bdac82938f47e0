export const PASSWORD = 'wendwell1';

export const LOGINS = [
  {
    about: '62, hypertension, five months of history',
    account: { email: 'ruth@example.com', name: 'Ruth Okafor', birthDate: `${new Date().getFullYear() - 62}-01-01` },
    profile: { sex: 'female', heightCm: 163, activityLevel: 'light', conditions: ['hypertension'] },
    goal: { type: 'lose', targetWeightKg: 68, paceKgPerWeek: 0.25 },
    historyDays: 150,
  },
  {
    about: 'opens on the health form',
    account: { email: 'new@example.com', name: 'Noor Haddad', birthDate: '1994-07-21' },
  },
];

export const LOGIN_LIST = [
  `Test logins, all with the password ${PASSWORD}:`,
  ...LOGINS.map(({ account, about }) => `${account.email}  (${about})`),
].join('\n');
