import assert from 'node:assert/strict';
import { test } from 'node:test';
import documented from '../../docs/openapi.json' with { type: 'json' };
import { describeApi } from './support/openapi.js';

test('docs/openapi.json matches the schemas (npm run openapi writes it)', async () => {
  assert.deepEqual(documented, await describeApi());
});
