const { PALETTES } = require('./theme/colours');
const { COLUMN_WIDTH, RADII, SPACING } = require('./theme/shape');
const { FONTS, TYPE_SCALE } = require('./theme/type');

const kebab = name => name.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);
const points = size => `${size}px`;
const channels = hex => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variable = name => `--colour-${kebab(name)}`;

const mapTokens = (tokens, toValue, toKey = kebab) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [toKey(name), toValue(value, name)]),
  );

const rootVariables = palette => ({ ':root': mapTokens(palette, channels, variable) });

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,native,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(PALETTES.light, (_, name) => `rgb(var(${variable(name)}) / <alpha-value>)`),
    },
    fontSize: mapTokens(TYPE_SCALE, sizes => sizes.map(points)),
    extend: {
      fontFamily: mapTokens(FONTS, family => [family]),
      borderRadius: mapTokens(RADII, points),
      spacing: mapTokens(SPACING, points),
      letterSpacing: { overline: points(0.6) },
      maxWidth: { column: points(COLUMN_WIDTH) },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...rootVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': rootVariables(PALETTES.dark),
      }),
  ],
};
