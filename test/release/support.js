import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

/** A temporary folder that holds only these parts of the project. */
export async function copyOf(parts) {
  const folder = await mkdtemp(path.join(tmpdir(), 'wendwell-'));
  after(() => rm(folder, { recursive: true }));
  for (const part of parts)
    await cp(part, path.join(folder, part), { recursive: true, filter: (source) => !source.includes('node_modules') });
  return folder;
}
