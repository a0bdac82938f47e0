export * from './geo.js';
export * from './odometer.js';
export * from './outline.js';
export * from './session.js';
export * from './signal.js';
export * from './splits.js';
