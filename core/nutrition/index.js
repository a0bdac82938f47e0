export { ACTIVITY_FACTORS } from './energy.js';
export * from './goal.js';
export { macroPercents } from './macros.js';
export { planNutrition } from './plan.js';
