import { execa } from 'execa';

export const WEB_BUILD = 'dev/dist';

/** Bundles the dev entry as a release would be bundled. */
export default async function buildWebApp() {
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: 'dev',
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
