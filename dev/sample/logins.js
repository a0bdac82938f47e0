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
    about: 'a coordinator',
    account: {
      email: 'coordinator@example.com',
      name: 'Carlos Mendes',
      birthDate: '1981-11-04',
      accountType: 'worker',
      employeeNo: '004217',
      unit: 'People and Safety',
    },
    profile: { sex: 'male', heightCm: 178, activityLevel: 'moderate' },
    historyDays: 12,
    isCoordinator: true,
  },
  {
    about: 'a worker awaiting approval',
    account: {
      email: 'worker@example.com',
      name: 'Wen Li',
      birthDate: '1990-05-17',
      accountType: 'worker',
      employeeNo: '208841',
      unit: 'Logistics',
    },
    profile: { sex: 'female', heightCm: 168, activityLevel: 'sedentary', conditions: ['diabetes'] },
    historyDays: 5,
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
