import { createContext, use } from 'react';

export const TranslatorContext = createContext(null);

export const useT = () => use(TranslatorContext);
