export const routes = require.context('../app', true, /\.js$/);

// A phone has every screen in its bundle.
export const fetchLaterScreens = () => {};
