const { fontFamilies, palettes } = require('./constants/theme');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--${name})`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components}/**/*.tsx', './dev/!(node_modules|dist)/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own family, so the font-* classes select a family, not a weight.
  corePlugins: { fontWeight: false },
  theme: { colors: { ...colors, transparent: 'transparent' }, fontFamily: fontFamilies },
};
