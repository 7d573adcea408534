import theme from './theme.json';

/** The Tailwind theme's values, for the few props that take no class name (icons, charts, spinners). */
export const { colors, sizes, fonts } = theme;

export type ColorName = keyof typeof colors;
