import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import manifest from '../package.json';
import { expoExport } from './expo';
import { addWebFonts } from './web-fonts';

const WEB_DIR = 'dist/web';
const WEB_STAMP = 'dist/web.sha256';
const NOT_SOURCES = new Set(['node_modules', 'tests', 'maestro', 'ios', 'android', 'dist']);

const filesUnder = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry)
        .filter(name => !NOT_SOURCES.has(name) && !/^\.|\.tsbuildinfo$/.test(name))
        .flatMap(name => filesUnder(path.join(entry, name)))
    : [entry];

const webSourcesHash = (): string =>
  ['mobile', 'contract', 'package-lock.json', 'scripts/build.ts', 'scripts/web-fonts.ts']
    .flatMap(filesUnder)
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex');

const precompress = (file: string): void => {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  // Browsers ask for Brotli only over HTTPS.
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
};

const buildWebApp = async (): Promise<void> => {
  if (
    existsSync(WEB_DIR) &&
    existsSync(WEB_STAMP) &&
    readFileSync(WEB_STAMP, 'utf8') === webSourcesHash()
  )
    return;
  expoExport(['web'], WEB_DIR);
  for (const file of ['maplibre-gl-worker.mjs', 'maplibre-gl.css'])
    cpSync(`node_modules/maplibre-gl/dist/${file}`, path.join(WEB_DIR, file));
  await addWebFonts(WEB_DIR);
  readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.(m?js|css|html|ico)$/.test(file))
    .forEach(file => precompress(path.join(WEB_DIR, file)));
  writeFileSync(WEB_STAMP, webSourcesHash());
};

/** Plain JavaScript files in the server are its workers, which it looks for beside itself. */
const buildServer = async (): Promise<void> => {
  const workers = filesUnder('server/src').filter(file => file.endsWith('.js'));
  await build({
    entryPoints: [
      { in: 'server/src/cli/main.ts', out: 'cli' },
      ...workers.map(file => ({ in: file, out: path.basename(file, '.js') })),
    ],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
};

await buildServer();
await buildWebApp();
