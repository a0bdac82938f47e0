/** For each of core's cautions: the one thing to remember, and the rest. */
export const CAUTIONS = {
  heart_disease: {
    title: 'Heart disease',
    icon: 'heart-pulse',
    key: 'Stop at any chest discomfort or a racing or uneven heartbeat. Carry your phone and any chest medicine you were prescribed.',
    more: [
      'If your heart team gave you limits, they come before this plan.',
      'Stay in when it is very hot or very cold, and wait two hours after a large meal.',
    ],
  },
  pregnancy: {
    title: 'Pregnancy',
    icon: 'human-pregnant',
    key: 'Stop and call your midwife or doctor if you bleed, leak fluid, have regular tightenings, a bad headache, changed sight or a painful, swollen calf, or if your baby moves less.',
    more: [
      'Keep to even ground, and leave out anything with a risk of falling.',
      'Drink water and keep out of the heat.',
      'After the first three months, avoid long spells flat on your back.',
    ],
  },
  diabetes: {
    title: 'Diabetes',
    icon: 'water-outline',
    key: 'Carry fast sugar. If your medicine can cause lows, check your blood sugar before you set off.',
    more: [
      'If you turn shaky, sweaty or confused, stop and take 15 g of fast sugar.',
      'A low can come hours later, so check again after a long session.',
      'Wear shoes that fit, and look over your feet afterwards.',
    ],
  },
  hypertension: {
    title: 'High blood pressure',
    icon: 'gauge',
    key: 'Breathe steadily and never hold your breath to strain. Slow down gradually: a sudden stop can make you dizzy.',
    more: [
      'Don’t set off when the upper number is 180 or more, or the lower 110 or more. In pregnancy, the limits are 140 and 90.',
      'Beta-blockers hold your pulse down. Go by the talk test, and don’t chase the bpm.',
      'Some pressure medicines make heat harder to bear, so take water on warm days.',
    ],
  },
  asthma: {
    title: 'Asthma',
    icon: 'lungs',
    key: 'Carry your reliever inhaler. If you wheeze or your chest tightens, stop and use it, and get emergency help if it doesn’t work.',
    more: [
      'Warm up slowly, and cover your nose and mouth in cold air.',
      'Skip the session when your asthma is flaring, or when pollen or pollution is high.',
    ],
  },
  kidney_disease: {
    title: 'Kidney disease',
    icon: 'cup-water',
    key: 'Keep to the fluid limit that your care team set, also on days that you exercise.',
    more: [
      'Tell your team about new swelling, cramps or breathlessness before you go on.',
      'On dialysis, ask which days are best, and protect your access.',
      'Ask before you take ibuprofen or similar painkillers for sore muscles.',
    ],
  },
  joint_problems: {
    title: 'Joint problems',
    icon: 'bone',
    key: 'A mild ache is common. Sharp pain or a hot, swollen joint means stop and rest.',
    more: ['Choose level ground and cushioned shoes.', 'If a joint hurts more two hours later, do less next time.'],
  },
  age: {
    title: 'Age 60 or over',
    icon: 'shoe-print',
    key: 'Choose even, well-lit paths, and take your phone.',
    more: [
      'Practise balance on three days a week, such as standing on one leg beside a counter.',
      'Add minutes before you add speed.',
    ],
  },
  low_bmi: {
    title: 'Low body weight',
    icon: 'food-apple-outline',
    key: 'Eat before and after each session, so that exercise doesn’t cost you weight.',
    more: ['See a doctor if you lose weight without meaning to, often feel faint, or feel driven to exercise.'],
  },
  high_bmi: {
    title: 'Higher body weight',
    icon: 'scale-bathroom',
    key: 'Go easy on your knees and feet: wear supportive shoes, and leave out jumping.',
    more: ['Three 10-minute walks count as much as one of 30.', 'Pick the cooler hours on hot days.'],
  },
};

export const STOP_SIGNS =
  'Stop if you have chest pain, feel faint, or are unusually breathless. If it is severe, or doesn’t pass within a few minutes of rest, call your emergency number.';
