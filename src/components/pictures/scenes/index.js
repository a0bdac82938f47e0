import { covers } from './covers.js';
import { good } from './good.js';
import { high } from './high.js';
import { mild } from './mild.js';
import { moderate } from './moderate.js';

/**
 * Each scene is drawn back to front on a canvas of 320 by 200.
 * Someone with thoughts of self-harm may see them, so none shows medicines, blades or a high ledge.
 */
export const SCENES = { ...good, ...mild, ...moderate, ...high, ...covers };
