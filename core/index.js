export * from './dates.js';
export * from './limits.js';
export * from './mood.js';
export * from './numbers.js';
export * from './person.js';
export * from './units.js';

export * from './exercise/index.js';
export * from './meals/index.js';
export * from './nutrition/index.js';
export * from './tracking/index.js';

export * from './schemas/account.js';
export * from './schemas/activity.js';
export * from './schemas/article.js';
export * from './schemas/collections.js';
export * from './schemas/fields.js';
export * from './schemas/goal.js';
export * from './schemas/metric.js';
export * from './schemas/profile.js';
export * from './schemas/worker.js';
