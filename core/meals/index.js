export { planMeals, swapMeal } from './plan.js';
export { describeItem } from './serving.js';
