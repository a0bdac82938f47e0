import { describeContract } from '../../server/test/contract/index.js';
import { createMemoryServer } from '../memoryServer/index.js';

describeContract(createMemoryServer());
