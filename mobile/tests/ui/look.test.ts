import { GRADIENT, PALETTES } from '@/theme/tokens';
import { formatAge, formatDistance } from '@/utils/format';
import { initialsOf } from '@/utils/formatName';

const luminance = (hex: string) =>
  hex
    .match(/\w\w/g)!
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);

const contrast = (...colors: [string, string]) => {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

test.each(Object.entries(PALETTES))('all %s text keeps a contrast of 4.5', (_mode, palette) => {
  const tones = ['brand', 'success', 'warning', 'danger'] as const;
  const pairs = [
    ...(['ink', 'muted', ...tones] as const).flatMap(text =>
      [palette.page, palette.card, palette.sunken].map(ground => [palette[text], ground])
    ),
    ...tones.map(tone => [palette[tone], palette[`${tone}Soft`]]),
    ...[
      ...GRADIENT,
      palette.offlineFill,
      palette.staleFill,
      ...tones.map(tone => palette[`${tone}Fill`]),
    ].map(fill => [palette.white, fill]),
  ];
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
  expect(contrast(palette.edge, palette.card)).toBeGreaterThan(3);
});

test.each([
  ['mei lin', 'ML'],
  ['Ana María de la Cruz', 'AC'],
  ['王小明', '王'],
  ['E\u0301lodie (Year 5)', 'E\u03015'],
  ['👩‍🏫 Okafor', '👩‍🏫O'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('an age is rounded down and never negative', () => {
  expect([-5000, 59_999, 179_999, 3_600_000].map(age => formatAge(0, age))).toEqual([
    'just now',
    '59 s ago',
    '2 min ago',
    '1 h ago',
  ]);
});

test('a distance changes unit where it rounds up', () => {
  expect([999.4, 999.6, 9960].map(formatDistance)).toEqual(['999 m', '1.0 km', '10 km']);
});
