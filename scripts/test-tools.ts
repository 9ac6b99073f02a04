import { execSync, spawnSync } from 'node:child_process';

import { findChromium } from '../e2e/support/chromium';
import { findSeaweed, SEAWEED_FOLDER } from '../server/tests/support/buckets';
import { findPostgres } from '../server/tests/support/postgres';

// Tests need Chromium, and ffmpeg to make and check videos. The product needs neither.

const runs = (command: string): boolean => spawnSync(command, { shell: true }).status === 0;
const run = (command: string): void => void execSync(command, { stdio: 'inherit' });

const sudo = process.getuid?.() === 0 ? '' : 'sudo -n ';
const hasApt = runs(`${sudo}apt-get --version`);
const aptInstall = (name: string): void =>
  run(
    `${sudo}apt-get update -qq && ${sudo}env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq ${name}`
  );

if (!findChromium()) {
  // Ubuntu's package of that name is only a pointer to a snap.
  if (hasApt && runs('grep -qx ID=debian /etc/os-release')) aptInstall('chromium');
  else run('playwright install chromium');
}

if (!runs('ffprobe -version')) {
  if (hasApt) aptInstall('ffmpeg');
  else if (runs('brew --version')) run('brew install ffmpeg');
  else
    throw new Error('The video tests need ffmpeg 5.1 or newer on PATH. Install it and try again.');
}

// Elsewhere, the tests that need these two say that they were skipped. In CI a skip fails.
if (process.env.CI) {
  if (!findPostgres() && hasApt) aptInstall('--no-install-recommends postgresql');
  if (!findSeaweed() && runs('micromamba --version')) {
    run(`micromamba create -y -q -p "$PWD/${SEAWEED_FOLDER}" -c conda-forge seaweedfs`);
  }
}
