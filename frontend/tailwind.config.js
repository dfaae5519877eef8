const { palettes } = require('./constants/colors.ts');
const { sizes, typeScale } = require('./constants/sizes.ts');

const onWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const variables = (palette) => mapEntries(palette, ([name, hex]) => [`--color-${name}`, hex]);
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48, 64,
];

// A phone scales text by itself. A browser scales what is measured in rem, so only text is.
const fontSize = ({ size, line, maxScale }) =>
  onWeb
    ? [`min(${size / 16}rem, ${size * maxScale}px)`, `${line / size}`]
    : [`${size}px`, `${line}px`];

module.exports = {
  content: ['./{app,components,features,shared}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Dark mode comes from the variables below, never from `dark:` classes.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, ([name]) => [name, `var(--color-${name})`]),
    },
    spacing: {
      ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
      ...mapEntries(sizes, ([name, size]) => [name, `${size}px`]),
    },
    fontSize: mapEntries(typeScale, ([name, type]) => [name, fontSize(type)]),
    fontFamily: { regular: ['Inter_400Regular'], strong: ['Inter_700Bold'] },
    extend: { borderRadius: { control: '10px', sheet: '24px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
        // Tailwind's own pale grey would win over `placeholderTextColor`.
        ...(onWeb && {
          'input::placeholder, textarea::placeholder': { color: 'var(--color-quiet)' },
        }),
      }),
  ],
};
