import path from 'node:path';
import config from '../app.config.js';

// The same app, with the root config's relative paths made to work from this folder.
export default ({ projectRoot }) =>
  JSON.parse(JSON.stringify(config), (key, value) =>
    typeof value === 'string' && value.startsWith('./')
      ? path.join(projectRoot, '..', value)
      : value,
  );
