import { createContext, use } from 'react';

import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

/** `RootLayout` provides the user's scheme. A screen that is always dark provides its own. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[use(ColorSchemeContext)];
}
