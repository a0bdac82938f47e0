import { BREAKFASTS } from './breakfast.js';
import { DINNERS } from './dinner.js';
import { LUNCHES } from './lunch.js';
import { SNACKS } from './snack.js';

/**
 * A template's `foods` are one portion, each in the unit of its measure: grams, millilitres, teaspoons or
 * pieces. Order matters: the rota gives neighbours different weekdays, so dishes of a like make-up stand together.
 */
export const TEMPLATES = { breakfast: BREAKFASTS, lunch: LUNCHES, dinner: DINNERS, snack: SNACKS };

export const MEAL_SLOTS = Object.keys(TEMPLATES);
