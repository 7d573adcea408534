const { colors, sizes, fonts } = require('./src/constants/theme.json');

const px = (value) => `${value}px`;
const family = (name) => [name, 'system-ui', 'sans-serif'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` names a family and never fakes a weight.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's base styles colour placeholders with gray-400.
    colors: { ...colors, gray: { 400: colors.hint } },
    screens: { wide: px(sizes.wide) },
    fontFamily: {
      regular: family(fonts.regular),
      semibold: family(fonts.semibold),
      bold: family(fonts.bold),
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '24px'],
      xl: ['22px', '28px'],
      '2xl': ['26px', '32px'],
      figure: ['36px', '44px'],
    },
    extend: {
      spacing: { gutter: px(sizes.gutter), touch: px(sizes.touch), sidebar: px(sizes.sidebar) },
      maxWidth: { form: px(sizes.form), page: px(sizes.page) },
      borderRadius: { card: '18px', control: '16px', field: '12px' },
      boxShadow: { card: `0 2px 8px ${colors.ink}14` },
      elevation: { card: 2 },
    },
  },
};
