import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far the system's text size may enlarge the text below this context. */
export const MaxFontScaleContext = createContext(2);

/** Returns the factor by which text is enlarged here. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
