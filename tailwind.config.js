const { colors, layout, radii } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      spacing: { gutter: `${layout.gutter}px` },
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
