const { PALETTES, FONTS } = require('./src/theme/tokens');

const classOf = token => token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const channelsOf = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

const variablesOf = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [
      `--${classOf(token)}`,
      channelsOf(hex).join(' '),
    ])
  );

const colors = Object.fromEntries(
  Object.keys(PALETTES.light)
    .map(classOf)
    .map(name => [name, `rgb(var(--${name}) / <alpha-value>)`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      // Phones take the first name; browsers use the rest until the font has loaded.
      fontFamily: {
        regular: [FONTS.regular, 'system-ui', 'sans-serif'],
        strong: [FONTS.bold, 'system-ui', 'sans-serif'],
      },
      maxWidth: { content: '640px', wide: '1080px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
  ],
};
