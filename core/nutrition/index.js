export { ACTIVITY_FACTORS } from './energy.js';
export * from './goal.js';
export { KCAL_PER_GRAM } from './macros.js';
export { planNutrition } from './plan.js';
