import { palettes } from './palettes';

const SHARED_COLORS = { heroOverlay: '#FFFFFF14', scrim: '#050A14A6', transparent: '#00000000' };

function createTheme(name, { mode, ...colors }) {
  return { name, mode, colors: { ...SHARED_COLORS, ...colors } };
}

/** @typedef {ReturnType<typeof createTheme>} Theme */

/** @type {Record<keyof palettes, Theme>} */
export const themes = Object.fromEntries(
  Object.entries(palettes).map(([name, palette]) => [name, createTheme(name, palette)]),
);
