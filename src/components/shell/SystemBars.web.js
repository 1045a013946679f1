import { useEffect } from 'react';

// Tells the browser of the theme, so that its toolbar and scroll bars follow.
export function SystemBars({ theme }) {
  useEffect(() => {
    const { scheme, colours } = theme;
    Object.assign(document.documentElement.style, {
      colorScheme: scheme,
      background: colours.page,
    });
    for (const tag of document.querySelectorAll('[name=theme-color]')) tag.content = colours.page;
  }, [theme]);
  return null;
}
