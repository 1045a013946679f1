import { createContext, use } from 'react';

export const ThemeContext = createContext(null);

// The light or dark theme in force.
export const useTheme = () => use(ThemeContext);
