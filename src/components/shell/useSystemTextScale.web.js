import { useState } from 'react';

const USUAL_FONT_SIZE = 16;

const browserScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

// The font size chosen in the browser's settings, which sizes in pixels would ignore.
export const useSystemTextScale = () => useState(browserScale)[0];
