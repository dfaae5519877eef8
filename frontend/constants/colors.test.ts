import { palettes } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = ['accent', 'success', 'warning', 'error'];
const grounds = ['page', 'card', ...tones.map((tone) => `${tone}-soft`)];
const pairs = [
  ...['ink', 'quiet', ...tones].flatMap((text) => grounds.map((ground) => [text, ground])),
  ...['primary', 'destructive', 'night'].map((ground) => ['inverse', ground]),
  ['quiet', 'line'],
];

test.each(['light', 'dark'])('all text has a contrast of 4.5 in %s mode', (mode) => {
  const palette = palettes[mode];
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});
