import { createContext, use } from 'react';

export const TextScaleContext = createContext(1);

// How many times its usual size text is: the system's setting and the app's together.
export const useTextScale = () => use(TextScaleContext);
