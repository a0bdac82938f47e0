import { BREAKFASTS } from './breakfast.js';
import { DINNERS } from './dinner.js';
import { LUNCHES } from './lunch.js';
import { SNACKS } from './snack.js';

const savoury = (templates) => templates.map((template) => ({ ...template, isSavoury: true }));

/**
 * A template's `foods` are one portion, each in the unit of its measure: grams, millilitres, teaspoons or
 * pieces. Its `seasoning` has no nutrients, and `isSavoury` lets it be salted.
 *
 * Order matters: the rota gives neighbours different weekdays, so dishes of a like make-up stand together.
 */
export const TEMPLATES = { breakfast: BREAKFASTS, lunch: savoury(LUNCHES), dinner: savoury(DINNERS), snack: SNACKS };

export const MEAL_SLOTS = Object.keys(TEMPLATES);
