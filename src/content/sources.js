export const ADVICE_SOURCES = [
  {
    title: 'General guidance',
    icon: 'information-outline',
    points: [
      'Wendwell’s rules are adapted from published guidelines. It can’t examine you, and no clinician has reviewed its rules.',
      'What your own doctor tells you comes first.',
    ],
  },
  {
    title: 'Exercise',
    icon: 'walk',
    points: [
      'Weekly minutes and strength days: World Health Organization, 2020.',
      'When to ask a doctor first: adapted from the American College of Sports Medicine.',
      'Zones are shares of 220 minus your age, which is only an estimate. The talk test is adapted from the US Centers for Disease Control and Prevention.',
      'Pregnancy: American College of Obstetricians and Gynecologists.',
    ],
  },
  {
    title: 'Readings',
    icon: 'gauge',
    points: [
      'Very high blood pressure: American Heart Association. Their limit is 180/120. Waiting from 180/110 is Wendwell’s own, more careful choice.',
      'Low and high blood sugar: American Diabetes Association. A sugar reading counts for three hours.',
    ],
  },
  {
    title: 'Nutrition',
    icon: 'food-apple-outline',
    points: [
      'Resting energy: the Mifflin-St Jeor equation, 1990.',
      'Sodium: World Health Organization. Protein in kidney disease: National Kidney Foundation.',
      'Nutrients in foods: US Department of Agriculture.',
    ],
  },
];
