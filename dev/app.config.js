import config from '../app.config.js';

export default { ...config };
