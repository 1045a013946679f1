import { useState } from 'react';

export const useReducedMotion = () =>
  useState(() => matchMedia('(prefers-reduced-motion: reduce)').matches)[0];
