import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expoExport } from './expo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIR = 'dist/phones';
const LIMIT_BYTES = 6_000_000;

// The Hermes compiler ships for x64 only on Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

const checkSizes = (): void => {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIR, 'metadata.json'), 'utf8')
  ) as { fileMetadata: Record<string, { bundle: string }> };
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const { size } = statSync(path.join(OUTPUT_DIR, bundle));
    const fits = size < LIMIT_BYTES;
    console.log(
      `The Hermes bundle for ${platform} is ${megabytes(size)}, ${fits ? 'under' : 'OVER'} the limit of ${megabytes(LIMIT_BYTES)}.`
    );
    if (!fits) process.exitCode = 1;
  }
};

expoExport(PLATFORMS, OUTPUT_DIR, ...(hasCompiler ? [] : ['--no-bytecode']));
if (hasCompiler) checkSizes();
else console.log('This machine has no Hermes compiler, so the sizes were not checked.');
