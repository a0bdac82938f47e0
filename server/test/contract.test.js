import { after } from 'node:test';
import { describeContract } from './contract/index.js';
import { startBackend } from './support/backend.js';

const backend = await startBackend();
after(backend.stop);

describeContract(backend);
