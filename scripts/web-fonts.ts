import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONTS } from '../mobile/src/theme/tokens';

type Range = [first: number, last: number];

interface Face {
  family: string;
  file: string;
  ranges: Range[];
  display: 'swap' | 'block';
  preload: boolean;
}

const resolve = createRequire(path.resolve('mobile/package.json')).resolve;
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const TEXT_FILES = {
  [FONTS.regular]: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  [FONTS.bold]: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

/** Western European letters, and the dashes, quotes and dots of the app's own words. */
const FIRST_SCREEN: Range[] = [
  [0x20, 0xff],
  [0x2010, 0x2027],
];
/** A browser fetches each of these when a name or a caption needs it. */
const LATER: Range[][] = [
  // More Latin, with Vietnamese.
  [
    [0x100, 0x36f],
    [0x1e00, 0x1eff],
  ],
  // Greek and Cyrillic.
  [[0x370, 0x52f]],
  // Currencies, arrows and mathematics.
  [[0x2030, 0x22ff]],
];

const textFaces = (): Face[] =>
  Object.entries(TEXT_FILES).flatMap(([family, file]) =>
    [FIRST_SCREEN, ...LATER].map(ranges => ({
      family,
      file,
      ranges,
      display: 'swap' as const,
      preload: ranges === FIRST_SCREEN,
    }))
  );

/** Keeps each icon whose name stands in quotes in the source. */
const iconFace = (source: string): Face => {
  const glyphs = JSON.parse(
    readFileSync(resolve(`${ICONS}/glyphmaps/Ionicons.json`), 'utf8')
  ) as Record<string, number>;
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const ranges = Object.entries(glyphs)
    .filter(([name]) => quoted.has(name))
    .map(([, code]): Range => [code, code]);
  const file = `${ICONS}/Fonts/Ionicons.ttf`;
  return { family: 'ionicons', file, ranges, display: 'block', preload: true };
};

const charactersIn = ([first, last]: Range): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const spanOf = ([first, last]: Range): string => `U+${first.toString(16)}-${last.toString(16)}`;

/**
 * Cuts the fonts down to WOFF2 and declares them in the page. expo-font takes a face in a style
 * element with this id as loaded, and then leaves the phones' whole fonts alone.
 */
export const addWebFonts = async (webDir: string, appSource: string): Promise<void> => {
  mkdirSync(path.join(webDir, 'fonts'));
  const links: string[] = [];
  const rules: string[] = [];
  for (const { family, file, ranges, display, preload } of [...textFaces(), iconFace(appSource)]) {
    const font = await subsetFont(readFileSync(resolve(file)), ranges.map(charactersIn).join(''), {
      targetFormat: 'woff2',
      // What a browser applies unasked, and digits of one width.
      keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
    });
    const name = `fonts/${family}.${createHash('md5').update(font).digest('hex')}.woff2`;
    writeFileSync(path.join(webDir, name), font);
    if (preload) links.push(`<link rel="preload" href="/app/${name}" as="font" crossorigin>`);
    rules.push(
      `@font-face{font-family:${family};src:url(/app/${name});font-display:${display};unicode-range:${ranges.map(spanOf).join()}}`
    );
  }

  const page = path.join(webDir, 'index.html');
  const head = `${links.join('')}<style id="expo-generated-fonts">${rules.join('')}</style></head>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', head));
};
