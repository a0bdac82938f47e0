import { General } from './covers.js';

export const SCENES = { general: General };
