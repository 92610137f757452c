const path = require('node:path');

const { fontFamilies, palettes } = require('./constants/theme');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--${name})`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/ shares this file and is exported from its own directory.
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own family, so the font-* classes select a family, not a weight.
  corePlugins: { fontWeight: false },
  theme: { colors: { ...colors, transparent: 'transparent' }, fontFamily: fontFamilies },
};
