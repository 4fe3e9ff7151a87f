const { COLOURS } = require('./src/theme/colours.ts');
const { MAX_WIDTHS, RADII } = require('./src/theme/sizes.ts');

const inPixels = (sizes) => Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The app is always dark, and NativeWind's web runtime throws if that is set while this is 'media'.
  darkMode: 'class',
  theme: { extend: { colors: COLOURS, borderRadius: inPixels(RADII), maxWidth: inPixels(MAX_WIDTHS) } },
};
