export const WHO_CAN_SEE = [
  'Coordinators can’t see your health data, routes or mood checks, or even whether you have any.',
  'Whoever runs the Wendwell server can read its database, and its backups keep a copy for a time after you delete something.',
];

export const PRIVACY = [
  {
    title: 'Who can see what',
    icon: 'eye-outline',
    points: [...WHO_CAN_SEE, 'If you join as a worker, coordinators see your name, employee number, unit and status.'],
  },
  {
    title: 'What is stored',
    icon: 'database-outline',
    points: [
      'Your profile, goal, readings, saved sessions with their routes, and saved mood checks: on the server, and on this phone.',
      'Your location is read only while you are recording.',
      'Signing out clears this phone, except for what has not been uploaded yet.',
    ],
  },
  {
    title: 'Other companies',
    icon: 'domain',
    points: [
      'There are no ads, purchases or analytics.',
      'Maps come from Apple or Google, who can see which area you view. An article’s cover comes from the site that hosts it.',
    ],
  },
  {
    title: 'Deleting',
    icon: 'trash-can-outline',
    points: [
      'Edit Profile > Delete Account removes your data from the server’s database and from this phone. Articles that you wrote stay.',
    ],
  },
];
