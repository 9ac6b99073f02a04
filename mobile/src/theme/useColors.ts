import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './tokens';

/** Token colours for what takes no class: icons, SVG, maps and native controls. */
export const useColors = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
