import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const expoExport = (platforms: string[], outputDir: string, ...flags: string[]): void => {
  const targets = platforms.flatMap(platform => ['--platform', platform]);
  const args = [EXPO_CLI, 'export', ...targets, '--output-dir', path.resolve(outputDir), ...flags];
  execFileSync(process.execPath, args, {
    cwd: 'mobile',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
};
