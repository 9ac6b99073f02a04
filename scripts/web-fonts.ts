import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONTS } from '../mobile/src/theme/tokens';

type Range = [first: number, last: number];

const inApp = createRequire(path.resolve('mobile/package.json'));
const { iconsInUse } = inApp('./iconsInUse') as { iconsInUse: () => Record<string, number> };

const ICON_FILE = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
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

const charactersIn = ([first, last]: Range): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const spanOf = ([first, last]: Range): string => `U+${first.toString(16)}-${last.toString(16)}`;

const WOFF2 = {
  targetFormat: 'woff2' as const,
  // Accents, kerning, and digits of one width.
  keepFeatures: ['ccmp', 'kern', 'mark', 'mkmk', 'tnum'],
};

const cut = (file: string, characters: string): Promise<Buffer> =>
  subsetFont(readFileSync(inApp.resolve(file)), characters, WOFF2);

/** Part of the page, since a browser never asks again for a font that failed to download. */
const iconRule = async (): Promise<string> => {
  const font = await cut(ICON_FILE, String.fromCodePoint(...Object.values(iconsInUse())));
  return `@font-face{font-family:ionicons;src:url(data:font/woff2;base64,${font.toString('base64')})}`;
};

/**
 * Cuts the fonts down to WOFF2 and declares them in the page. expo-font takes a face in a style
 * element with this id as loaded, and then leaves the phones' whole fonts alone.
 */
export const addWebFonts = async (webDir: string): Promise<void> => {
  mkdirSync(path.join(webDir, 'fonts'));
  const links: string[] = [];
  const rules = [await iconRule()];
  for (const [family, file] of Object.entries(TEXT_FILES)) {
    for (const ranges of [FIRST_SCREEN, ...LATER]) {
      const font = await cut(file, ranges.map(charactersIn).join(''));
      const name = `fonts/${family}.${createHash('md5').update(font).digest('hex')}.woff2`;
      writeFileSync(path.join(webDir, name), font);
      if (ranges === FIRST_SCREEN)
        links.push(`<link rel="preload" href="/app/${name}" as="font" crossorigin>`);
      rules.push(
        `@font-face{font-family:${family};src:url(/app/${name});font-display:swap;unicode-range:${ranges.map(spanOf).join()}}`
      );
    }
  }

  const page = path.join(webDir, 'index.html');
  const head = `${links.join('')}<style id="expo-generated-fonts">${rules.join('')}</style></head>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', head));
};
