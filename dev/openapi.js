import { writeFile } from 'node:fs/promises';
import { describeApi } from '../server/test/support/openapi.js';

await writeFile('docs/openapi.json', `${JSON.stringify(await describeApi(), null, 1)}\n`);
