import config from '../app.config.js';

// The same app, with each path of the root's config leading up from this folder.
export default JSON.parse(JSON.stringify(config), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);
