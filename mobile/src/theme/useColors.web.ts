import { create } from 'zustand';

import { PALETTES, type Palette } from './tokens';

const paletteFor = ({ matches }: { matches: boolean }): Palette =>
  PALETTES[matches ? 'dark' : 'light'];

// `useColorScheme` reads the query on each render, and Chromium then drops a change made in that
// frame. This one is read once, and after that only listened to.
const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');
const usePalette = create<Palette>(() => paletteFor(darkQuery));
darkQuery.addEventListener('change', change => usePalette.setState(paletteFor(change), true));

export const useColors = (): Palette => usePalette();
