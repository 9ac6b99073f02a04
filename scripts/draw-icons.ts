import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { GRADIENT } from '../mobile/src/theme/tokens';

const ASSETS = new URL('../mobile/assets/', import.meta.url);

/** A map pin that holds two hills and the sun, on a 100-unit square. */
const mark = (scale: number): string => `
  <mask id="pin">
    <path fill="#fff" d="M50 86C46 86 23 63 23 43a27 27 0 0 1 54 0C77 63 54 86 50 86Z"/>
    <circle cx="50" cy="43" r="19.5"/>
    <path fill="#fff" d="M28 58 43.5 39.5l9 11L58 45l13 13-21 12Z" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>
    <circle cx="56" cy="34" r="4.2" fill="#fff"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    <rect width="100" height="100" fill="#fff" mask="url(#pin)"/>
  </g>`;

const ground = (radius: number): string => `
  <linearGradient id="ground" x2="1" y2="1">
    ${GRADIENT.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`).join('')}
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, body: ground(0) + mark(1) },
  // Android's masks keep only the middle 61% for certain.
  { name: 'adaptive-foreground', size: 1024, body: mark(0.68) },
  { name: 'adaptive-background', size: 1024, body: ground(0) },
  { name: 'splash', size: 512, body: ground(28) + mark(1) },
  { name: 'favicon', size: 64, body: ground(22) + mark(1.15) },
  { name: 'mark', size: 204, body: mark(1) },
];

await mkdir(ASSETS, { recursive: true });
for (const { name, size, body } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, ASSETS)));
}
