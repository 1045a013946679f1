import { createContext, use } from 'react';

export const LookContext = createContext(null);

// The light or dark theme in force.
export const useLook = () => use(LookContext);
