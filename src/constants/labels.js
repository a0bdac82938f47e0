export const ACTIVITIES = {
  walk: { label: 'Walk', noun: 'walk', icon: 'walk' },
  run: { label: 'Run', noun: 'run', icon: 'run' },
  cycle: { label: 'Cycle', noun: 'ride', icon: 'bike' },
};

export const SEX_CHOICES = { female: { label: 'Female' }, male: { label: 'Male' } };

export const ACTIVITY_LEVEL_CHOICES = {
  sedentary: { label: 'Sedentary', hint: 'Mostly sitting, with little or no exercise' },
  light: { label: 'Light', hint: 'Gentle exercise on 1 to 3 days a week' },
  moderate: { label: 'Moderate', hint: 'Exercise on 3 to 5 days a week' },
  active: { label: 'Active', hint: 'Hard exercise on most days' },
  very_active: { label: 'Very active', hint: 'Heavy physical work, or training twice a day' },
};

export const CONDITION_CHOICES = {
  hypertension: { label: 'Hypertension', hint: 'High blood pressure, treated or not' },
  diabetes: { label: 'Diabetes' },
  heart_disease: { label: 'Heart disease' },
  kidney_disease: { label: 'Kidney disease' },
  joint_problems: { label: 'Joint problems' },
  asthma: { label: 'Asthma' },
  pregnancy: { label: 'Pregnancy' },
};

export const GOAL_CHOICES = { lose: { label: 'Lose' }, maintain: { label: 'Maintain' }, gain: { label: 'Gain' } };

export const BMI_CATEGORIES = {
  under: { label: 'Underweight', tone: 'warning' },
  normal: { label: 'Normal weight', tone: 'success' },
  over: { label: 'Overweight', tone: 'warning' },
  obese: { label: 'Obese', tone: 'warning' },
};

export const PASSWORD_HINT = 'At least 8 characters, with a letter and a digit.';

export const MACROS = { proteinG: 'Protein', fatG: 'Fat', carbsG: 'Carbohydrate' };

export const CATEGORY_CHOICES = {
  exercise: { label: 'Exercise' },
  nutrition: { label: 'Nutrition' },
  mental: { label: 'Mind' },
  sleep: { label: 'Sleep' },
  general: { label: 'General' },
};
